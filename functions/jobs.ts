import type { Instant } from '@/utils/time/calendar'
import { runCatalogJobs } from './catalog/jobs'
import { runFinanceJobs } from './finance/jobs'
import { runOrganisationJobs } from './organisation/jobs'

/** What Cloud Scheduler runs in production. The emulator has no scheduler, so `npm start` calls these on a timer. */
export const jobs: Record<'hourly' | 'nightly', (now: Instant) => Promise<void>> = {
  hourly: (now) => runOrganisationJobs(now).then(() => runCatalogJobs(now)),
  nightly: runFinanceJobs,
}
