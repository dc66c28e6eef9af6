import { GrpcStatus } from 'firebase-admin/firestore'
import type { BudgetAlert } from '@/utils/model/budget'
import { fulfilmentIdOf, type Fulfilment, type Order, type OrderEvent } from '@/utils/model/orders'
import type { User } from '@/utils/model/people'
import { budgetNotices } from '@/utils/notices/budgetNotices'
import { ORDER_AUDIENCES, orderNotices, type Seller } from '@/utils/notices/orderNotices'
import type { Delivery } from '@/utils/notices/wordNotice'
import { database } from '../core/database'
import { readerFor, type Reader } from '../core/reader'

/** For one role or one supplier. Beyond this, the workbench's badge serves. */
const MAX_RECIPIENTS = 200

/** Triggers fire at least once. A notice that exists is left alone, so it stays read and is not pushed again. */
async function putInInboxes(deliveries: readonly Delivery[]): Promise<void> {
  await Promise.all(
    deliveries.map(({ userId, notice }) =>
      database()
        .doc(`users/${userId}/inbox/${notice.id}`)
        .create(notice)
        .catch((error: { code?: number }) => {
          if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error
        }),
    ),
  )
}

function activeUsers(
  read: Reader,
  field: keyof User,
  operator: '==' | 'array-contains',
  value: string,
): Promise<User[]> {
  return read.query<User>('users', (users) =>
    users.where(field, operator, value).where('active', '==', true).limit(MAX_RECIPIENTS),
  )
}

/** Catalogue administrators act for a supplier that has no staff in the app, so they hear in its place. */
async function sellersOf(read: Reader, event: OrderEvent, order: Order): Promise<Seller[]> {
  const supplierIds = event.supplierId ? [event.supplierId] : order.supplierIds
  const parts = await read.findAll<Fulfilment>(
    'fulfilments',
    supplierIds.map((id) => fulfilmentIdOf(order.id, id)),
  )
  let standIns: Promise<User[]> | undefined
  return Promise.all(
    parts.map(async (part) => {
      const staff = await activeUsers(read, 'supplierId', '==', part.supplierId)
      const told =
        staff.length > 0 ? staff : await (standIns ??= activeUsers(read, 'roles', 'array-contains', 'catalog_admin'))
      return { part, userIds: told.map((user) => user.id) }
    }),
  )
}

export async function notifyOfOrderEvent(event: OrderEvent): Promise<void> {
  const told = ORDER_AUDIENCES[event.kind]
  if (Object.keys(told).length === 0) return
  const read = readerFor(event.enterpriseId)
  const order = await read.find<Order>('orders', event.orderId)
  // The trigger is retried for as long as it throws, so what can never succeed must not.
  if (!order) return
  await putInInboxes(orderNotices(event, order, told.sellers ? await sellersOf(read, event, order) : []))
}

export async function notifyOfBudgetAlert(alert: BudgetAlert): Promise<void> {
  const read = readerFor(alert.enterpriseId)
  const watchers = await Promise.all([
    activeUsers(read, 'roles', 'array-contains', 'budget_admin'),
    activeUsers(read, 'approvesFor', 'array-contains', alert.departmentId),
  ])
  await putInInboxes(budgetNotices(alert, watchers.flat()))
}
