import { spawnSync } from 'node:child_process'
import { existsSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { strToU8, zipSync } from 'fflate'
import { projectPath } from '../paths'
import { homeOf } from '../programs'

const OLDEST_JAVA = 21

const subfolders = (folder: string): string[] =>
  existsSync(folder) ? readdirSync(folder).map((name) => join(folder, name)) : []

function isFit(bin: string): boolean {
  const { stderr } = spawnSync(join(bin, 'java'), ['-version'], { encoding: 'utf8' })
  return Number(stderr?.match(/version "(\d+)/)?.[1]) >= OLDEST_JAVA
}

/** The `bin` folder of a Java that the emulators accept, even where the system's default is older. */
export function findJava(): string {
  const homes = [
    process.env.JAVA_HOME,
    homeOf('java'),
    projectPath('.cache', 'java'),
    ...subfolders('/usr/lib/jvm').reverse(),
    ...subfolders('/Library/Java/JavaVirtualMachines').map((folder) => join(folder, 'Contents', 'Home')),
    '/opt/homebrew/opt/openjdk',
  ]
  const bin = homes.flatMap((home) => (home ? join(home, 'bin') : [])).find(isFit)
  if (bin) return bin
  throw new Error(
    `The Firebase emulators need Java ${OLDEST_JAVA} or later: install it from https://adoptium.net, or set JAVA_HOME.`,
  )
}

/**
 * The Google Cloud CLI ships the Firestore emulator, which spares firebase-tools its download. That jar names no main
 * class, so this writes a launcher for it into `folder`. Undefined where the CLI is not installed.
 */
export function launcherForInstalledEmulator(folder: string): string | undefined {
  const sdk = homeOf('gcloud')
  const jar = sdk && join(sdk, 'platform', 'cloud-firestore-emulator', 'cloud-firestore-emulator.jar')
  if (!jar || !existsSync(jar)) return undefined

  const manifest = [
    'Manifest-Version: 1.0',
    'Main-Class: com.google.cloud.datastore.emulator.firestore.CloudFirestore',
    `Class-Path: ${pathToFileURL(jar)}`,
  ]
  // A manifest's lines hold 72 bytes at most, and continue after a space.
  const folded = manifest.map((line) => `${line.replace(/.{70}(?=.)/g, '$&\n ')}\n`).join('')
  const launcher = join(folder, 'firestore-emulator.jar')
  writeFileSync(launcher, zipSync({ 'META-INF/MANIFEST.MF': strToU8(folded) }))
  return launcher
}
