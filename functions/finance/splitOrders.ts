import { Filter } from 'firebase-admin/firestore'
import { findSplits, SPLIT_WINDOW_MS, splitFlagWrites } from '@/utils/budget/splitOrders'
import { chunksOf } from '@/utils/data/chunks'
import { MAX_AMOUNT } from '@/utils/limits'
import type { Budget } from '@/utils/model/budget'
import type { Order } from '@/utils/model/orders'
import type { Write } from '@/utils/plans/plan'
import type { Instant } from '@/utils/time/calendar'
import { systemContextFor } from '../core/context'
import { readerFor, type Reader } from '../core/reader'

/** Bounds the cost of one submit for a buyer who orders all day. */
const MAX_COMPARED = 100
/** Firestore allows a query 100 filters and orderings, and counts the six filters below once for each trait. */
const TRAITS_PER_QUERY = 15

/** The buyer's latest orders around this one that share a supplier or a category with it. */
async function readAlike(read: Reader, order: Order): Promise<Order[]> {
  const traits = (['supplierIds', 'categories'] as const).flatMap((field) =>
    order[field].map((value) => Filter.where(field, 'array-contains', value)),
  )
  const found = chunksOf(traits, TRAITS_PER_QUERY).map((some) =>
    read.query<Order>('orders', (orders) =>
      orders
        .where('buyerId', '==', order.buyerId)
        .where('autoApproved', '==', true)
        .where(Filter.or(...some))
        .where('createdAt', '>=', order.createdAt - SPLIT_WINDOW_MS)
        .where('createdAt', '<=', order.createdAt + SPLIT_WINDOW_MS)
        .orderBy('createdAt', 'desc')
        .limit(MAX_COMPARED),
    ),
  )
  const byId = new Map((await Promise.all(found)).flat().map((one) => [one.id, one]))
  return [...byId.values()].sort((a, b) => b.createdAt - a.createdAt).slice(0, MAX_COMPARED)
}

/** Flags `order` and its like. It runs after the submit, so it can neither slow nor change the decision. */
export async function flagSplitOrders(order: Order, now: Instant): Promise<void> {
  const read = readerFor(order.enterpriseId)
  const nearby = await readAlike(read, order)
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
