import { expect } from '@playwright/test'
import { createAccount } from '../../support/world'

const API_KEY = 'demo'
const HOUR_MS = 3_600_000

async function tokensOf(user) {
  await createAccount(user, `oidc.${user.enterpriseId}`)
  const api = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`
  const answer = await fetch(`${api}/accounts:signInWithCustomToken?key=${API_KEY}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token: JSON.stringify({ uid: user.id }), returnSecureToken: true }),
  })
  const { idToken, refreshToken } = await answer.json()
  return { accessToken: idToken, refreshToken, expirationTime: Date.now() + HOUR_MS }
}

/** Skips the sign-in screen: gives a clean browser the session that the Auth SDK would have stored, and opens `path`. */
export async function signInOn(page, user, path = '/') {
  // Any small file of the origin gives access to its storage.
  const [stsTokenManager] = await Promise.all([tokensOf(user), page.goto('/icon.svg')])
  const devtools = await page.context().newCDPSession(page)
  const { origin } = new URL(page.url())
  await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb,local_storage' })
  await devtools.detach()

  const stored = { uid: user.id, email: user.email, emailVerified: true, isAnonymous: false, stsTokenManager }
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`firebase:authUser:${API_KEY}:[DEFAULT]`, JSON.stringify(stored)],
  )
  await page.goto(path)
  await expect(page.locator(':is(main, [role=main]):not([aria-busy])').first()).toBeVisible()
}
