import type { OrderResult } from '@/utils/callables/orders'
import { refuse, Refused, type Outcome } from '@/utils/callables/refusal'
import type { Budget } from '@/utils/model/budget'
import type { Order } from '@/utils/model/orders'
import type { User } from '@/utils/model/people'
import type { OrderFacts, OrderPlan } from '@/utils/orders/orderPlan'
import { planDecision, type Verdict } from '@/utils/orders/planDecision'
import { needsFinanceStep } from '@/utils/orders/routing'
import { flagsOf } from '@/utils/orders/transitions'
import type { Handler, HandlerContext } from '../core/context'
import type { Reader } from '../core/reader'
import { changeOrder } from './changeOrder'
import { findDeciders } from './findDeciders'

async function decide(read: Reader, context: HandlerContext, facts: OrderFacts, verdict: Verdict): Promise<OrderPlan> {
  const { actor, enterprise } = context
  const { order } = facts
  const principalId = order.route?.deciders.find((decider) => decider.userId === actor.id)?.onBehalfOf?.userId
  const principal = principalId ? await read.get<User>('users', principalId) : null

  const goesToFinance =
    verdict.decision === 'approved' &&
    order.route?.step === 'department' &&
    needsFinanceStep(enterprise.approval, order)
  const decided = { ...order, decidedByIds: [actor.id, principalId ?? actor.id] }
  const financeDeciders = goesToFinance ? await findDeciders(read, context, decided, 'finance') : null
  return planDecision(context, { ...facts, principal, financeDeciders }, verdict)
}

export const decideApproval: Handler<'decideApproval'> = ({ orderId, ...verdict }, context) =>
  changeOrder(context, orderId, (facts, read) => decide(read, context, facts, verdict))

export const approveOrders: Handler<'approveOrders'> = async ({ orderIds }, context) => {
  async function approve(orderId: string): Promise<Outcome<OrderResult>> {
    try {
      const value = await changeOrder(context, orderId, async (facts, read) => {
        const plan = await decide(read, context, facts, { decision: 'approved', comment: '' })
        return flagsOf(facts.order).length > 0 ? refuse('open_flagged_order') : plan
      })
      return { ok: true, value }
    } catch (error) {
      if (error instanceof Refused) return { ok: false, refusal: error.refusal }
      throw error
    }
  }
  return Object.fromEntries(
    await Promise.all([...new Set(orderIds)].map(async (id) => [id, await approve(id)] as const)),
  )
}

export const readApprovalBudgets: Handler<'readApprovalBudgets'> = async ({ orderIds }, { read, actor }) => {
  const orders = await read.findAll<Order>('orders', orderIds)
  const budgetIds = orders.filter((order) => order.deciderIds.includes(actor.id)).map((order) => order.budgetId)
  const budgets = await read.findAll<Budget>('budgets', budgetIds)
  return budgets.map(({ id, name, allocated, committed, spent, warnPercent }) => ({
    id,
    name,
    allocated,
    committed,
    spent,
    warnPercent,
  }))
}
