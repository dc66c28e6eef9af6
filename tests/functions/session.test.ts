import { getAuth } from 'firebase-admin/auth'
import { expect, it } from 'vitest'
import { dispatch } from '../../functions/dispatch'
import { createAccount, createWorld, reasonOf } from '../support/world'

async function askAuth(method, body) {
  const api = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`
  const answer = await fetch(`${api}/accounts:${method}?key=demo`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...body, returnSecureToken: true }),
  })
  return (await answer.json()).idToken
}

/** The ID token that a phone's SDK holds after signing in at `providerId`. */
async function signInNatively(user, providerId) {
  await createAccount(user, providerId)
  const postBody = new URLSearchParams({ providerId, id_token: JSON.stringify({ sub: user.id }) }).toString()
  return askAuth('signInWithIdp', { postBody, requestUri: 'http://localhost' })
}

const exchange = (idToken, now = Date.now()) =>
  dispatch({ name: 'exchangeNativeToken', input: { idToken }, attemptId: 'attempt' }, { auth: null, now })

it('trades a fresh native sign-in for a session of the same person that names the real provider', async () => {
  const { buyer, enterprise } = await createWorld()
  const { customToken } = await exchange(await signInNatively(buyer, enterprise.providerId))

  const session = await askAuth('signInWithCustomToken', { token: customToken })
  expect(await getAuth().verifyIdToken(session)).toMatchObject({ uid: buyer.id, nativeProvider: enterprise.providerId })
  // Or a session could renew itself for ever without the provider.
  expect(await reasonOf(exchange(session))).toBe('sign_in_failed')
})

it('refuses a sign-in that is more than five minutes old', async () => {
  const { buyer, enterprise } = await createWorld()
  const idToken = await signInNatively(buyer, enterprise.providerId)
  expect(await reasonOf(exchange(idToken, Date.now() + 6 * 60_000))).toBe('sign_in_failed')
})

it('refuses an account that has been disabled since', async () => {
  const { buyer, enterprise } = await createWorld()
  const idToken = await signInNatively(buyer, enterprise.providerId)
  await getAuth().updateUser(buyer.id, { disabled: true })
  expect(await reasonOf(exchange(idToken))).toBe('sign_in_failed')
})

it("refuses a provider that is no enterprise's, and text that is no token", async () => {
  const { buyer } = await createWorld()
  expect(await reasonOf(exchange(await signInNatively(buyer, 'oidc.nobody')))).toBe('sign_in_failed')
  expect(await reasonOf(exchange('hello'))).toBe('sign_in_failed')
})
