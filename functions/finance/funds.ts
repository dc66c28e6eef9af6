import { planAdjust, planAsk, planDeclineFunds, planGrant, planTransfer } from '@/utils/budget/planFunds'
import type { Budget } from '@/utils/model/budget'
import type { FundsRequest } from '@/utils/model/finance'
import type { Handler } from '../core/context'
import { changePair } from './changePair'
import { readFinanceIds } from './people'

export const adjustBudget: Handler<'adjustBudget'> = (input, context) =>
  context.transact([`budgets/${input.budgetId}`], async (read) =>
    planAdjust(context, await read.get<Budget>('budgets', input.budgetId), input),
  )

export const transferBudget: Handler<'transferBudget'> = (input, context) =>
  changePair(context, input, (pair) => planTransfer(context, pair, input))

export const requestFunds: Handler<'requestFunds'> = ({ budgetId, amount }, context) =>
  context.transact([`fundsRequests/${context.actor.id}`], async (read) => {
    const [budget, financeIds, [listed]] = await Promise.all([
      context.read.find<Budget>('budgets', budgetId),
      readFinanceIds(context.read),
      context.read.query<FundsRequest>('fundsRequests', (requests) =>
        requests
          .where('requesterId', '==', context.actor.id)
          .where('budgetId', '==', budgetId)
          .where('status', '==', 'pending'),
      ),
    ])
    // Again inside the transaction, in case finance has just answered it.
    const earlier = listed && (await read.get<FundsRequest>('fundsRequests', listed.id))
    return planAsk(context, { budget, financeIds, waiting: earlier?.status === 'pending' ? earlier : null }, amount)
  })

export const grantFunds: Handler<'grantFunds'> = async (input, context) => {
  const { requestId, fromBudgetId } = input
  const { budgetId } = await context.read.get<FundsRequest>('fundsRequests', requestId)
  const locks = [`budgets/${budgetId}`, `budgets/${fromBudgetId ?? budgetId}`, `fundsRequests/${requestId}`]
  return context.transact(locks, async (read) => {
    const [request, budget, source] = await Promise.all([
      read.get<FundsRequest>('fundsRequests', requestId),
      read.get<Budget>('budgets', budgetId),
      fromBudgetId ? read.get<Budget>('budgets', fromBudgetId) : null,
    ])
    return planGrant(context, { request, budget, source }, input)
  })
}

export const declineFunds: Handler<'declineFunds'> = ({ requestId, comment }, context) =>
  context.transact([`fundsRequests/${requestId}`], async (read) =>
    planDeclineFunds(context, await read.get<FundsRequest>('fundsRequests', requestId), comment),
  )
