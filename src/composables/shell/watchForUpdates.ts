import { isNative } from '@/services/platform'
import { installServiceWorker } from '@/services/serviceWorker'
import { pendingUpdate } from './deviceState'

let started = false

/** Installs the web app for use offline. A shell carries its own copy, and is updated by its store. */
export function watchForUpdates(): void {
  if (started || isNative()) return
  started = true
  // A browser may refuse a service worker, as in a private window; the app then needs a network to start.
  installServiceWorker((switchToIt) => (pendingUpdate.value = switchToIt)).catch(() => null)
}
