import type { Order } from '@/utils/model/orders'
import type { Department, User } from '@/utils/model/people'
import type { Happening } from '@/utils/orders/reviseOrder'
import { routedTo } from '@/utils/orders/routing'
import { LIVE_STATUSES } from '@/utils/orders/transitions'
import {
  escalated,
  isEscalationDue,
  mayReceive,
  pickReceiver,
  reminded,
  rerouted,
  type RouteChange,
} from '@/utils/people/rerouting'
import { actsAs } from '@/utils/people/roles'
import type { ServerContext } from '../core/context'
import type { Reader } from '../core/reader'
import { findDeciders } from '../orders/findDeciders'

const COLLEAGUES_CONSIDERED = 25

/** The order as it should now stand. With no happenings, it stands so already. */
export interface Review {
  order: Order
  happenings: Happening[]
  lacksReceiver: boolean
}

/** The chosen successor, else a buyer of the order's department, else of the nearest one above it. */
async function findReceiver(
  read: Reader,
  context: ServerContext,
  order: Order,
  leaver: User,
): Promise<User | undefined> {
  const successor = leaver.successorId && (await read.find<User>('users', leaver.successorId))
  if (successor && mayReceive(successor, order)) return successor

  for (let id: string | null = order.departmentId; id;) {
    const colleagues = await context.read.query<User>('users', (users) =>
      users
        .where('departmentId', '==', id)
        .where('active', '==', true)
        .where('roles', 'array-contains', 'buyer')
        .limit(COLLEAGUES_CONSIDERED),
    )
    const receiver = pickReceiver(colleagues, order)
    if (receiver) return receiver
    id = (await read.find<Department>('departments', id))?.parentId ?? null
  }
  return undefined
}

async function reviewRoute(
  read: Reader,
  context: ServerContext,
  order: Order,
  chases: boolean,
): Promise<RouteChange | null> {
  const { route } = order
  if (!route) return null
  const { now, enterprise } = context
  const decidersAt = (escalations: number) => findDeciders(read, context, order, route.step, escalations)

  const change = rerouted(route, await decidersAt(route.escalations), now)
  if (change || !chases) return change
  const isOverdue = isEscalationDue(route, enterprise.approval, now)
  const escalation = isOverdue ? escalated(route, await decidersAt(route.escalations + 1), now) : null
  return escalation ?? reminded(route, enterprise.approval, now)
}

/** Changes who receives and who decides, and with `chases` reminds and escalates. It never changes a status. */
export async function reviewOrder(
  read: Reader,
  context: ServerContext,
  before: Order,
  chases: boolean,
): Promise<Review> {
  if (!LIVE_STATUSES.includes(before.status)) return { order: before, happenings: [], lacksReceiver: false }
  const current = await read.get<User>('users', before.receiverId)
  const receiver = actsAs(current, 'buyer') ? current : await findReceiver(read, context, before, current)
  const order = { ...before, receiverId: (receiver ?? current).id }
  const handover: Happening[] =
    receiver && receiver !== current ? [{ kind: 'receiver_changed', note: receiver.name }] : []

  const change = await reviewRoute(read, context, order, chases)
  return {
    order: change ? { ...order, ...routedTo(change.route) } : order,
    happenings: [...handover, ...(change?.happenings ?? [])],
    lacksReceiver: !receiver,
  }
}
