import * as z from 'zod/mini'
import { callable } from './define'

const MAX_TOKEN_LENGTH = 16_384

export const sessionCallables = {
  /** Trades the ID token of a sign-in made by a phone's native SDK for one that the web SDK can use. */
  exchangeNativeToken: callable<{ customToken: string }>()(
    'public',
    z.strictObject({ idToken: z.string().check(z.maxLength(MAX_TOKEN_LENGTH)) }),
  ),
}
