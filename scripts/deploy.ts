import firebaseJson from '../firebase.json' with { type: 'json' }
import { requireDeployConfig } from './lib/deployConfig'
import { bundleFunctions } from './lib/functionsBundle'
import { projectPath } from './lib/paths'
import { packageBin, runNode } from './lib/processes'
import { runCommand } from './lib/report'
import { removeFolder } from './lib/scratch'
import { buildApp } from './lib/webApp'

// Any arguments go to `firebase deploy`, such as --dry-run or --only hosting.
runCommand(async () => {
  const { region, firebase } = requireDeployConfig()
  const functions = projectPath(firebaseJson.functions.source)
  removeFolder(functions)
  console.log(`Building for ${firebase.projectId} in ${region}…`)
  await Promise.all([buildApp(projectPath(firebaseJson.hosting.public)), bundleFunctions(functions, region)])

  const deploy = ['deploy', '--project', firebase.projectId, ...process.argv.slice(2)]
  const { ok } = await runNode([packageBin('firebase-tools', 'firebase'), ...deploy])
  if (!ok) throw new Error('The deployment did not finish. It is safe to run again (see docs/deployment.md).')
  console.log(`Enterprise Procurement is at https://${firebase.authDomain}`)
})
