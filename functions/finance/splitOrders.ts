import { findSplits, SPLIT_WINDOW_MS, splitFlagWrites } from '@/utils/budget/splitOrders'
import { MAX_AMOUNT } from '@/utils/limits'
import type { Budget } from '@/utils/model/budget'
import type { Order } from '@/utils/model/orders'
import type { Write } from '@/utils/plans/plan'
import type { Instant } from '@/utils/time/calendar'
import { systemContextFor } from '../core/context'
import { readerFor } from '../core/reader'

/** Bounds the cost of one submit for a buyer who orders all day. */
const MAX_COMPARED = 100

/** Flags `order` and its like. It runs after the submit, so it can neither slow nor change the decision. */
export async function flagSplitOrders(order: Order, now: Instant): Promise<void> {
  const read = readerFor(order.enterpriseId)
  const nearby = await read.query<Order>('orders', (orders) =>
    orders
      .where('buyerId', '==', order.buyerId)
      .where('autoApproved', '==', true)
      .where('createdAt', '>=', order.createdAt - SPLIT_WINDOW_MS)
      .where('createdAt', '<=', order.createdAt + SPLIT_WINDOW_MS)
      .orderBy('createdAt', 'desc')
      .limit(MAX_COMPARED),
  )
  if (nearby.length < 2) return

  const budgetIds = nearby.map((one) => one.budgetId)
  const limits = new Map((await read.findAll<Budget>('budgets', budgetIds)).map((one) => [one.id, one.approvalAbove]))
  const splits = findSplits(order, nearby, (one) => limits.get(one.budgetId) ?? MAX_AMOUNT)
  if (splits.size === 0) return

  const context = await systemContextFor(order.enterpriseId, now)
  const writesFor = (one: Order): Write[] => splitFlagWrites(context, one, splits.get(one.id) ?? [])
  for (const { id } of nearby.filter((one) => writesFor(one).length > 0)) {
    await context.transact([`orders/${id}`], async (held) => ({
      writes: writesFor(await held.get('orders', id)),
      result: null,
    }))
  }
}
