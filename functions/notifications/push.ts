import { getMessaging, type BatchResponse, type MulticastMessage } from 'firebase-admin/messaging'
import type { User } from '@/utils/model/people'
import type { Notice } from '@/utils/model/records'
import { database } from '../core/database'

export type PushSender = (message: MulticastMessage) => Promise<BatchResponse>

/** Far more phones than one person has, and within FCM's 500 for one multicast. */
const MAX_TOKENS = 50
const DEAD_TOKEN_ERRORS = ['messaging/registration-token-not-registered', 'messaging/invalid-registration-token']

const sendWithFcm: PushSender = (message) => getMessaging().sendEachForMulticast(message)

/** Marks the notice before it is sent: a push that is lost still has the inbox behind it, and a repeat would annoy. */
function claim(userId: string, noticeId: string): Promise<boolean> {
  const stored = database().doc(`users/${userId}/inbox/${noticeId}`)
  return database().runTransaction(async (transaction) => {
    if ((await transaction.get(stored)).get('pushed')) return false
    transaction.update(stored, { pushed: true })
    return true
  })
}

/** Sends a new notice to each of the person's phones, in their language, and forgets the phones that are gone. */
export async function pushNotice(userId: string, notice: Notice, send: PushSender = sendWithFcm): Promise<void> {
  const profile = database().doc(`users/${userId}`)
  const phones = (await profile.collection('fcmTokens').orderBy('at', 'desc').limit(MAX_TOKENS).get()).docs
  if (phones.length === 0) return
  const user = (await profile.get()).data() as User
  if (!user.active || !(await claim(userId, notice.id))) return

  const { responses } = await send({
    tokens: phones.map((phone) => phone.id),
    notification: { title: notice.title[user.locale], body: notice.body[user.locale] },
    data: { link: notice.link },
    android: { priority: 'high' },
    apns: { payload: { aps: { sound: 'default' } } },
  })
  const dead = phones.filter((_, index) => DEAD_TOKEN_ERRORS.includes(responses[index]?.error?.code ?? ''))
  await Promise.all(dead.map((phone) => phone.ref.delete()))
}
