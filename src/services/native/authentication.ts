import { FirebaseAuthentication } from '@capacitor-firebase/authentication'

/** The native session is ended straight away: the web SDK's is the only one that the app keeps. */
export async function nativeIdToken(providerId: string): Promise<string> {
  await FirebaseAuthentication.signInWithOpenIdConnect({
    providerId,
    scopes: ['email', 'profile'],
    customParameters: [{ key: 'prompt', value: 'login' }],
    skipNativeAuth: false,
  })
  try {
    return (await FirebaseAuthentication.getIdToken()).token
  } finally {
    await FirebaseAuthentication.signOut()
  }
}
