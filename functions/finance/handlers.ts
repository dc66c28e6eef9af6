import type { financeCallables } from '@/utils/callables/finance'
import type { Handlers } from '../core/context'
import * as budgets from './budgets'
import * as funds from './funds'
import * as invoices from './invoices'
import { reconcileStep } from './reconcile'
import * as returns from './returns'
import * as yearEnd from './yearEnd'

export const handlers: Handlers<typeof financeCallables> = {
  ...budgets,
  ...funds,
  ...yearEnd,
  ...returns,
  ...invoices,
  reconcileBudgets: ({ reportId }, context) => reconcileStep(context, reportId),
}
