import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { MISSING_DEPLOY_CONFIG, readDeployConfig } from './lib/deployConfig'
import { projectPath } from './lib/paths'
import { packageBin, runNode } from './lib/processes'
import { runCommand } from './lib/report'
import { buildApp } from './lib/webApp'

const OLDEST_NODE = 22
const ANDROID_SETTINGS = 'android/app/google-services.json'
const IOS_SETTINGS = 'ios/App/App/GoogleService-Info.plist'

/** Sign-in returns to the iOS app through a URL scheme made from its Firebase app id. Info.plist reads it from here. */
function writeCallbackScheme(): void {
  const appId = readFileSync(projectPath(IOS_SETTINGS), 'utf8').match(/GOOGLE_APP_ID<\/key>\s*<string>([\w:]+)</)?.[1]
  if (!appId) throw new Error(`${IOS_SETTINGS} has no GOOGLE_APP_ID. Download it again from the Firebase console.`)
  writeFileSync(projectPath('ios/firebase.xcconfig'), `FIREBASE_CALLBACK_SCHEME = app-${appId.replaceAll(':', '-')}\n`)
}

runCommand(async () => {
  if (parseInt(process.versions.node) < OLDEST_NODE) {
    throw new Error(`The Capacitor CLI needs Node.js ${OLDEST_NODE} or later, and this is ${process.version}.`)
  }
  await buildApp(projectPath('dist'))
  const { ok } = await runNode([packageBin('@capacitor/cli', 'cap'), 'sync'])
  if (!ok) throw new Error('cap sync failed.')

  const missing = [ANDROID_SETTINGS, IOS_SETTINGS].filter((file) => !existsSync(projectPath(file)))
  if (!missing.includes(IOS_SETTINGS)) writeCallbackScheme()
  if (!readDeployConfig()) console.warn(MISSING_DEPLOY_CONFIG)
  for (const file of missing) console.warn(`Add ${file} before building that app (see docs/phones.md).`)
})
