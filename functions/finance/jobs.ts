import type { Instant } from '@/utils/time/calendar'
import { forEachEnterprise } from '../core/context'
import { reconcileStep } from './reconcile'

/** The nightly reconciliation of every enterprise. */
export function runFinanceJobs(now: Instant): Promise<void> {
  return forEachEnterprise(now, async (context) => {
    let report = await reconcileStep(context, null)
    while (!report.finished) report = await reconcileStep(context, report.id)
  })
}
