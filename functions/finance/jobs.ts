import type { Instant } from '@/utils/time/calendar'
import { forEachEnterprise } from '../core/context'
import { reconcileAll } from './reconcile'

export function runFinanceJobs(now: Instant): Promise<void> {
  return forEachEnterprise(now, reconcileAll)
}
