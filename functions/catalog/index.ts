import { onSchedule } from 'firebase-functions/scheduler'

export const finishCatalogChangesHourly = onSchedule({ schedule: '31 * * * *', timeoutSeconds: 1800 }, async () =>
  (await import('./jobs')).runCatalogJobs(Date.now()),
)
