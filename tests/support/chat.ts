import { randomUUID } from 'node:crypto'
import { chatSessionIdOf, messagesPathOf } from '@/utils/model/support'
import { database } from '../../functions/core/database'
import { takeInMessages } from '../../functions/support/takeIn'

/** One person's chat, with the trigger called by hand. */
export function chatOf(world, { user = world.buyer, order = null } = {}) {
  const sessionId = chatSessionIdOf(user.id, order?.id ?? null)
  const path = messagesPathOf(sessionId)
  let clock = Date.now()

  const chat = {
    sessionId,
    path,
    /** What the app would write. */
    draft: (text, fields = {}) => ({
      id: randomUUID(),
      enterpriseId: user.enterpriseId,
      sessionId,
      sender: 'user',
      text,
      sentAt: ++clock,
      state: 'pending',
      topic: null,
      orderId: null,
      ...fields,
    }),
    async write(text, fields) {
      const message = chat.draft(text, fields)
      await database().doc(`${path}/${message.id}`).create(message)
      return message
    },
    trigger: (now = Date.now()) => takeInMessages({ enterpriseId: user.enterpriseId, sessionId }, now),
    /** The bot's reply, or undefined when it is silent. */
    async ask(text, fields) {
      const { id } = await chat.write(text, fields)
      await chat.trigger()
      return world.read(`${path}/${id}_reply`)
    },
    session: () => world.read(`chatSessions/${sessionId}`),
    messages: async () => (await world.list(path)).sort((a, b) => a.sentAt - b.sentAt),
    requestAgent: () => world.call(user, 'requestAgent', { orderId: order?.id ?? null }),
  }
  return chat
}
