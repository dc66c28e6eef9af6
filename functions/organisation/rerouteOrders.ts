import type { Query } from 'firebase-admin/firestore'
import pLimit from 'p-limit'
import type { Rerouting } from '@/utils/callables/organisation'
import type { Order } from '@/utils/model/orders'
import type { User } from '@/utils/model/people'
import { reviseOrder } from '@/utils/orders/reviseOrder'
import { LIVE_STATUSES } from '@/utils/orders/transitions'
import { systemContextFor, type ServerContext } from '../core/context'
import { pagesOf } from '../core/pagesOf'
import type { Reader } from '../core/reader'
import { reviewOrder, type Review } from './reviewOrder'

const TRANSACTIONS_AT_ONCE = 8
/** Well inside a callable's time limit. */
const CHANGES_PER_CALL = 100

export const NO_REROUTING: Rerouting = { changed: 0, unfinished: false, withoutApprover: 0, withoutReceiver: 0 }

export function leaversOf(read: Reader): Promise<User[]> {
  return read.query<User>('users', (users) => users.where('handingOver', '==', true))
}

export function openOrdersOf(orders: Query, userId: string): Query {
  return orders.where('receiverId', '==', userId).where('status', 'in', LIVE_STATUSES)
}

/** Every pending order, and the other open orders of those who no longer buy. */
async function* ordersToReview(read: Reader): AsyncGenerator<Order[]> {
  yield* pagesOf<Order>(read, 'orders', (orders) => orders.where('status', '==', 'pending_approval'))
  for (const { id } of await leaversOf(read)) {
    for await (const page of pagesOf<Order>(read, 'orders', (orders) => openOrdersOf(orders, id)))
      yield page.filter(({ route }) => !route)
  }
}

function changeIfNeeded(context: ServerContext, { id }: Order, chases: boolean): Promise<Review> {
  return context.transact([`orders/${id}`], async (read) => {
    const review = await reviewOrder(read, context, await read.get<Order>('orders', id), chases)
    const { writes } = reviseOrder(context, review.order, review.happenings)
    return { writes: review.happenings.length > 0 ? writes : [], result: review }
  })
}

/** Brings open orders in line with the organisation as it now stands. Safe to run again at any time. */
export async function rerouteOrders(
  { actor, enterprise, now }: ServerContext,
  { chases = false, maxChanges = CHANGES_PER_CALL } = {},
): Promise<Rerouting> {
  const context = { ...(await systemContextFor(enterprise.id, now)), actor }
  const limit = pLimit(TRANSACTIONS_AT_ONCE)
  const total = { ...NO_REROUTING }

  for await (const page of ordersToReview(context.read)) {
    // Few orders need a change, and a page of them shares its approvers, so the first look takes no transaction.
    const looks = await Promise.all(page.map((order) => reviewOrder(context.read, context, order, chases)))
    const stale = looks.filter(({ happenings }) => happenings.length > 0)
    const due = stale.slice(0, maxChanges - total.changed)
    const changed = await Promise.all(due.map(({ order }) => limit(() => changeIfNeeded(context, order, chases))))

    total.changed += changed.filter(({ happenings }) => happenings.length > 0).length
    total.withoutApprover += looks.filter(({ order }) => order.route?.deciders.length === 0).length
    total.withoutReceiver += looks.filter(({ lacksReceiver }) => lacksReceiver).length
    if (due.length < stale.length) return { ...total, unfinished: true }
  }
  return total
}
