import { onDocumentCreated } from 'firebase-functions/firestore'
import type { ChatMessage } from '@/utils/model/support'

export const replyToChatMessage = onDocumentCreated(
  { document: 'chatSessions/{sessionId}/messages/{messageId}', retry: true },
  async (event) => {
    const message = event.data?.data() as ChatMessage | undefined
    if (message?.state !== 'pending') return
    const { takeInMessages } = await import('./takeIn')
    await takeInMessages(message, Date.now())
  },
)
