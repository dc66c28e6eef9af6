import type { CheckedInputOf, ResultOf } from '../callables'
import { refuse } from '../callables/refusal'
import type { Budget } from '../model/budget'
import type { FundsRequest } from '../model/finance'
import { formatYuan, NO_MONEY, type Fen } from '../money/fen'
import { requireChargeable } from '../orders/planSubmit'
import { set, stampOf, withWrites, type Plan, type PlanContext } from '../plans/plan'
import { requireOpen, shiftAllocation, transferWrites } from './allocation'
import { notify } from './notify'

export function planAdjust(context: PlanContext, budget: Budget, input: CheckedInputOf<'adjustBudget'>): Plan<null> {
  const { direction, amount, reason } = input
  requireOpen(budget)
  const by = direction === 'raise' ? amount : -amount
  return { writes: shiftAllocation(context, budget, by, { cause: 'adjusted', reason }), result: null }
}

export function planTransfer(
  context: PlanContext,
  { from, to }: { from: Budget; to: Budget },
  { amount, reason }: CheckedInputOf<'transferBudget'>,
): Plan<null> {
  return { writes: transferWrites(context, { from, to, amount }, { cause: 'transferred', reason }), result: null }
}

export interface AskingFacts {
  budget: Budget | null
  /** This buyer's unanswered request on this budget. */
  waiting: FundsRequest | null
  financeIds: string[]
}

export function planAsk(context: PlanContext, facts: AskingFacts, amount: Fen): Plan<ResultOf<'requestFunds'>> {
  const { actor } = context
  const budget = requireChargeable(context, facts.budget)
  const request: FundsRequest = {
    id: facts.waiting?.id ?? context.newId(),
    enterpriseId: budget.enterpriseId,
    budgetId: budget.id,
    budgetName: budget.name,
    departmentName: budget.departmentName,
    requesterId: actor.id,
    requesterName: actor.name,
    amount,
    status: 'pending',
    at: context.now,
    answer: null,
  }
  const params = {
    name: actor.name,
    amount: formatYuan(amount),
    department: budget.departmentName,
    budget: budget.name,
  }
  const link = '/finance/requests'
  const notices = notify(context, facts.financeIds, { kind: 'fundsAsked', about: request.id, link, params })
  return { writes: [set('fundsRequests', request), ...notices], result: { requestId: request.id } }
}

function planAnswer(context: PlanContext, request: FundsRequest, amount: Fen, comment: string): Plan<null> {
  if (request.status !== 'pending') refuse('request_answered')
  const granted = amount > 0
  const answer = { ...stampOf(context), amount, comment }
  const notices = notify(context, [request.requesterId], {
    kind: granted ? 'fundsGranted' : 'fundsDeclined',
    about: request.id,
    link: '/cart',
    params: { amount: formatYuan(granted ? amount : request.amount), budget: request.budgetName, comment },
  })
  const answered: FundsRequest = { ...request, status: granted ? 'granted' : 'declined', answer }
  return { writes: [set('fundsRequests', answered), ...notices], result: null }
}

export function planDeclineFunds(context: PlanContext, request: FundsRequest, comment: string): Plan<null> {
  return planAnswer(context, request, NO_MONEY, comment)
}

export function planGrant(
  context: PlanContext,
  { request, budget, source }: { request: FundsRequest; budget: Budget; source: Budget | null },
  { amount, comment }: CheckedInputOf<'grantFunds'>,
): Plan<null> {
  const answer = planAnswer(context, request, amount, comment)
  requireOpen(budget)
  const grounds = { cause: 'granted', reason: [request.requesterName, comment].filter(Boolean).join(': ') } as const
  return withWrites(
    answer,
    source
      ? transferWrites(context, { from: source, to: budget, amount }, grounds)
      : shiftAllocation(context, budget, amount, grounds),
  )
}
