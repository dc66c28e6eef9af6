import { onDocumentCreated } from 'firebase-functions/firestore'
import { onSchedule } from 'firebase-functions/scheduler'
import type { Order } from '@/utils/model/orders'
import { DEFAULT_TIME_ZONE } from '@/utils/time/calendar'

// On the order rather than on its timeline: one call for each order, and it is auto-approved from birth or never.
export const flagSplits = onDocumentCreated({ document: 'orders/{orderId}', retry: true }, async ({ data }) => {
  const order = data?.data() as Order | undefined
  if (order?.autoApproved) await (await import('./splitOrders')).flagSplitOrders(order, Date.now())
})

export const reconcileNightly = onSchedule(
  { schedule: 'every day 02:30', timeZone: DEFAULT_TIME_ZONE, timeoutSeconds: 1800 },
  async () => (await import('./jobs')).runFinanceJobs(Date.now()),
)
