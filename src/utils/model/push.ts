import type { Instant } from '../time/calendar'
import type { Stored } from './stored'

/** `users/{uid}/fcmTokens/{token}`: one phone. The id is the token. */
export interface PushToken extends Stored {
  platform: string
  at: Instant
}
