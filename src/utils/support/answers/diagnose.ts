import { diagnosisText } from '../../locales/diagnosis'
import { orderStatusText } from '../../locales/orderStatus'
import { inBothLanguages } from '../../locales/translate'
import type { Budget } from '../../model/budget'
import type { Approval, ApprovalRoute, Fulfilment, Order } from '../../model/orders'
import type { Localized } from '../../model/stored'
import { formatYuan } from '../../money/fen'
import { dayAt, wallClock, type Day } from '../../time/calendar'
import { formatDayIn } from '../../time/formatDay'
import { listOf, localized, sentences, speakerOf } from './answer'

export const tell = speakerOf(diagnosisText)

const spoken = (day: Day): Localized => localized((locale) => formatDayIn(locale, day))

export interface OrderCase {
  order: Order
  parts: Fulfilment[]
  approvals: Approval[]
  /** Null for a reader who may not see the budget. */
  budget: Budget | null
  today: Day
  timeZone: string
}

export function statusLine({ number, total, status }: Order): Localized {
  return tell('status', { number, total: formatYuan(total), status: inBothLanguages(orderStatusText, status) })
}

function whyItWaits({ order, budget }: OrderCase, route: ApprovalRoute): Localized {
  if (route.step === 'finance') return tell('becauseFinance')
  if (order.overspend) return tell('becauseOverspend')
  // The limit may have been raised since the order was submitted.
  if (!budget || order.total <= budget.approvalAbove) return tell('becauseLarge')
  return tell('becauseLimit', { limit: formatYuan(budget.approvalAbove) })
}

function waitingLine(facts: OrderCase, route: ApprovalRoute): Localized {
  const since = wallClock(route.since, facts.timeZone)
  const names = route.deciders.map(({ name, onBehalfOf }) =>
    onBehalfOf ? tell('standIn', { name, principal: onBehalfOf.name }) : name,
  )
  return sentences([
    tell(names.length > 0 ? 'waitsFor' : 'waitsForNobody', { names: listOf(names, 'disjunction'), since }),
    whyItWaits(facts, route),
    ...(route.remindedAt ? [tell('reminded', { at: wallClock(route.remindedAt, facts.timeZone) })] : []),
    ...(route.escalations > 0 ? [tell('escalated')] : []),
  ])
}

/** Who decided, and whom the order still waits for. */
export function approvalLines(facts: OrderCase): Localized[] {
  const { order, approvals, timeZone } = facts
  if (order.autoApproved) return [tell('autoApproved')]
  const decisions = [...approvals]
    .sort((a, b) => a.at - b.at)
    .map(({ decision, approverName: name, comment, at }) =>
      tell(decision === 'approved' ? 'approvedBy' : 'rejectedBy', { name, comment, at: wallClock(at, timeZone) }),
    )
  return order.route ? [...decisions, waitingLine(facts, order.route)] : decisions
}

function arrival({ promisedBy, requiredBy }: Fulfilment, today: Day): Localized[] {
  if (!promisedBy) return []
  if (today > promisedBy) return [tell('overdue', { day: spoken(promisedBy) })]
  const due = tell('due', { day: spoken(promisedBy) })
  return promisedBy > requiredBy ? [due, tell('afterRequired', { day: spoken(requiredBy) })] : [due]
}

/** Where one supplier's part stands, and when it should arrive. */
export function deliveryLine(part: Fulfilment, { today, timeZone }: OrderCase): Localized {
  const { state, supplierName: supplier } = part
  const shipment = part.shipments.at(-1)
  if (state === 'to_accept') return tell(state, { supplier, count: Math.max(1, part.deliveryDays) })
  if (state !== 'to_ship' && state !== 'in_transit') {
    return tell(state === 'cancelled' ? 'closed' : state, { supplier, reason: part.declineReason })
  }
  if (!shipment) return sentences([tell('to_ship', { supplier }), ...arrival(part, today)])
  return sentences([
    tell('shipped', { supplier, carrier: shipment.carrier, day: spoken(dayAt(shipment.at, timeZone)) }),
    ...(shipment.trackingNumber ? [tell('tracking', { number: shipment.trackingNumber })] : []),
    ...(state === 'to_ship' ? [tell('moreToShip')] : []),
    ...arrival(part, today),
  ])
}

/** Where an order stands and why. */
export function diagnoseOrder(facts: OrderCase): Localized[] {
  const { order, parts } = facts
  const status = statusLine(order)
  if (order.status === 'pending_approval') return [status, ...approvalLines(facts)]
  if (order.status === 'rejected') return [status, ...approvalLines(facts), tell('released')]
  if (order.status === 'cancelled') return [status, tell('released')]
  return [status, ...parts.map((part) => deliveryLine(part, facts))]
}
