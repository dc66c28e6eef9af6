import {
  browserPopupRedirectResolver,
  getRedirectResult,
  OAuthProvider,
  onAuthStateChanged,
  sendSignInLinkToEmail,
  signInWithCustomToken,
  signInWithEmailLink,
  signInWithRedirect,
  signOut,
} from 'firebase/auth'
import { auth } from './app'

export interface Identity {
  uid: string
  email: string
}

/** Gives null once the token is dead. A refresh that fails for want of a network changes nothing. */
export function watchIdentity(onChange: (identity: Identity | null) => void): void {
  onAuthStateChanged(auth, (user) => onChange(user && { uid: user.uid, email: user.email ?? '' }))
}

/** Makes the SDK find out whether the token is dead, in which case it signs out. */
export async function verifyIdentity(): Promise<void> {
  await auth.currentUser?.getIdToken(true).catch(() => null)
}

export async function redirectToProvider(providerId: string): Promise<void> {
  // Without the prompt, the provider would let the next person on a shared device in as the last one.
  const provider = new OAuthProvider(providerId).setCustomParameters({ prompt: 'login' })
  await signInWithRedirect(auth, provider.addScope('email').addScope('profile'), browserPopupRedirectResolver)
}

export async function finishRedirect(): Promise<void> {
  if (!(await getRedirectResult(auth, browserPopupRedirectResolver))) throw new Error('The provider signed nobody in')
}

export async function signInWithToken(customToken: string): Promise<void> {
  await signInWithCustomToken(auth, customToken)
}

export async function sendEmailLink(email: string, url: string, languageCode: string): Promise<void> {
  auth.languageCode = languageCode
  await sendSignInLinkToEmail(auth, email, { url, handleCodeInApp: true })
}

export async function finishEmailLink(email: string, link: string): Promise<void> {
  await signInWithEmailLink(auth, email, link)
}

export function forgetIdentity(): Promise<void> {
  return signOut(auth)
}
