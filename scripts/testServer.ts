import { packageBin, runNode } from './lib/processes'
import { runCommand } from './lib/report'
import { withFirestoreEmulator } from './lib/stack'

runCommand(async () => {
  const vitest = [packageBin('vitest'), 'run', '--project', 'server', ...process.argv.slice(2)]
  const { ok } = await withFirestoreEmulator(() => runNode(vitest))
  if (!ok) process.exitCode = 1
})
