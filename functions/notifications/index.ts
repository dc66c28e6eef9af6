import { onDocumentCreated } from 'firebase-functions/firestore'
import type { BudgetAlert } from '@/utils/model/budget'
import type { OrderEvent } from '@/utils/model/orders'
import type { Notice } from '@/utils/model/records'

// These run after the transaction that caused them, so no failure here can fail an order.

export const onOrderEvent = onDocumentCreated(
  { document: 'orders/{orderId}/events/{eventId}', retry: true },
  async ({ data }) => {
    const { notifyOfOrderEvent } = await import('./notify')
    if (data) await notifyOfOrderEvent(data.data() as OrderEvent)
  },
)

export const onBudgetAlert = onDocumentCreated(
  { document: 'budgetAlerts/{alertId}', retry: true },
  async ({ data }) => {
    const { notifyOfBudgetAlert } = await import('./notify')
    if (data) await notifyOfBudgetAlert(data.data() as BudgetAlert)
  },
)

export const onNotice = onDocumentCreated('users/{userId}/inbox/{noticeId}', async ({ data, params }) => {
  const { pushNotice } = await import('./push')
  if (data) await pushNotice(params.userId, data.data() as Notice)
})
