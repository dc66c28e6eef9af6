import type { Auth } from 'firebase/auth'

const AUTH_API = /identitytoolkit|securetoken/

/**
 * On starting, Auth checks the stored user with the server, and Firestore answers nothing until it has, not even from
 * its cache: two round trips at best, and up to a minute on a weak signal. It has no setting for this, but it keeps
 * the user when that request fails. So the request fails at once here, and `verifyIdentity` makes the check later.
 */
export function startWithoutNetwork(start: () => Auth): Auth {
  const realFetch = globalThis.fetch
  globalThis.fetch = (resource, options) =>
    AUTH_API.test(String(resource)) ? Promise.reject(new TypeError('Put off')) : realFetch(resource, options)
  const auth = start()
  void auth.authStateReady().finally(() => (globalThis.fetch = realFetch))
  return auth
}
