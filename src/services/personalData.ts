import { backend } from './backend'
import { isNative } from './platform'
import { erasePersonalPreferences } from './preferences'

/** Firebase's own and the service worker's, which hold nothing of a person once they are signed out. */
const IMPERSONAL_DATABASES = /^(firebase|workbox)/

async function eraseDatabases(): Promise<void> {
  for (const { name } of await indexedDB.databases()) {
    // Not awaited: an open connection holds up the deletion until the reload that follows closes it.
    if (name && !IMPERSONAL_DATABASES.test(name)) indexedDB.deleteDatabase(name)
  }
}

/** Erases all that this device holds of the last person, then restarts the app at `path` to empty its memory. */
export async function erasePersonalDataAndRestart(path: string): Promise<void> {
  await (await backend()).firestore.eraseCache().catch(() => null)
  await eraseDatabases().catch(() => null)
  if (isNative()) await import('./native/filesystem').then((files) => files.eraseTemporaryFiles()).catch(() => null)
  // Last, because the remembered session is what makes the next start finish an erasure that was cut short.
  await erasePersonalPreferences()
  history.replaceState(null, '', path)
  location.reload()
}
