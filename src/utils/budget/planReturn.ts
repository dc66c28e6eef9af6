import type { CheckedInputOf, ResultOf } from '../callables'
import { refuse } from '../callables/refusal'
import type { GoodsReturn, ReturnItem } from '../model/finance'
import type { FulfilmentItem, Order } from '../model/orders'
import { fen, sumFen } from '../money/fen'
import { chooseQuantities } from '../orders/chooseQuantities'
import type { OrderFacts } from '../orders/orderPlan'
import { bySupplier, requireOwnPart } from '../orders/planSupply'
import { reviseOrder, type Happening } from '../orders/reviseOrder'
import { set, withWrites, type Plan, type PlanContext, type Write } from '../plans/plan'
import { MAX_RETURNS_PER_ORDER } from './limits'
import { refundWrites, type RefundFacts } from './refund'
import { mayBecome, returnableQuantity, type ReturnStep } from './returnRules'

/** Stores a return as it now stands. Its event on the order's timeline is what notifies the other side. */
function stepWrites(
  context: PlanContext,
  order: Order,
  goodsReturn: GoodsReturn,
  detail: Omit<Happening, 'kind'> = {},
): Write[] {
  const { status, amount, supplierId, supplierName } = goodsReturn
  const happening: Happening = { kind: `return_${status}`, amount, supplierId, supplierName, ...detail }
  return [
    set('returns', { ...goodsReturn, updatedAt: context.now }),
    ...reviseOrder(context, order, [happening]).writes,
  ]
}

function movedOn(goodsReturn: GoodsReturn, status: ReturnStep, answer = goodsReturn.answer): GoodsReturn {
  return mayBecome(goodsReturn, status) ? { ...goodsReturn, status, answer } : refuse('return_moved_on')
}

function requireReceiver({ actor }: PlanContext, order: Order): void {
  if (order.receiverId !== actor.id) refuse('not_allowed')
}

export function planReturnRequest(
  context: PlanContext,
  { order, parts, returns }: OrderFacts & { returns: GoodsReturn[] },
  { supplierId, lines, reason }: CheckedInputOf<'requestReturn'>,
): Plan<ResultOf<'requestReturn'>> {
  requireReceiver(context, order)
  const part = parts.find((one) => one.supplierId === supplierId) ?? refuse('not_found')
  if (returns.length >= MAX_RETURNS_PER_ORDER) refuse('too_many_returns', { params: { max: MAX_RETURNS_PER_ORDER } })
  const maxOf = (item: FulfilmentItem): number => returnableQuantity(item, returns)
  const chosen = chooseQuantities(part.items, lines, {
    maxOf,
    beyond: 'above_returnable',
    locale: context.actor.locale,
  })
  const items = part.items.flatMap(({ lineId, productName, productNameEn, unit, unitEn, unitPrice }): ReturnItem[] => {
    const quantity = chosen.get(lineId)
    return quantity ? [{ lineId, productName, productNameEn, unit, unitEn, unitPrice, quantity }] : []
  })

  const goodsReturn: GoodsReturn = {
    id: `${order.id}_${returns.length + 1}`,
    enterpriseId: order.enterpriseId,
    number: `${order.number}-R${returns.length + 1}`,
    orderId: order.id,
    orderNumber: order.number,
    supplierId,
    supplierName: part.supplierName,
    requesterName: context.actor.name,
    items,
    amount: sumFen(items, (item) => item.quantity * item.unitPrice),
    reason,
    status: 'requested',
    answer: '',
    createdAt: context.now,
    updatedAt: context.now,
  }
  const writes = stepWrites(context, order, goodsReturn, { note: reason })
  return { writes, result: { returnId: goodsReturn.id } }
}

export function planReturnWithdrawal(
  context: PlanContext,
  { order }: OrderFacts,
  goodsReturn: GoodsReturn,
): Plan<null> {
  requireReceiver(context, order)
  return { writes: stepWrites(context, order, movedOn(goodsReturn, 'withdrawn')), result: null }
}

export function planReturnAnswer(
  context: PlanContext,
  { order, parts }: OrderFacts,
  goodsReturn: GoodsReturn,
  { status, answer }: { status: Exclude<ReturnStep, 'withdrawn'>; answer?: string },
): Plan<null> {
  const part = requireOwnPart(context.actor, parts, goodsReturn.supplierId)
  const happening = { note: answer ?? '', ...bySupplier(context.actor, part) }
  return { writes: stepWrites(context, order, movedOn(goodsReturn, status, answer), happening), result: null }
}

/** The order keeps its status: only its spent amount and its returned quantities change. */
export function planReturnCompletion(context: PlanContext, facts: RefundFacts, goodsReturn: GoodsReturn): Plan<null> {
  const order = { ...facts.order, spentAmount: fen(facts.order.spentAmount - goodsReturn.amount) }
  const plan = planReturnAnswer(context, { ...facts, order }, goodsReturn, { status: 'completed' })
  const part = requireOwnPart(context.actor, facts.parts, goodsReturn.supplierId)
  const items = part.items.map((item) => {
    const back = goodsReturn.items.find(({ lineId }) => lineId === item.lineId)
    return { ...item, returned: item.returned + (back?.quantity ?? 0) }
  })
  return withWrites(plan, [set('fulfilments', { ...part, items })], refundWrites(context, facts, goodsReturn))
}
