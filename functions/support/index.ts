import type { ChatMessage } from '@/utils/model/support'
import { onCreated } from '../core/onCreated'

export const replyToChatMessage = onCreated<ChatMessage>(
  'chatSessions/{sessionId}/messages/{messageId}',
  async (message) => {
    if (message.state === 'pending') await (await import('./takeIn')).takeInMessages(message, Date.now())
  },
)
