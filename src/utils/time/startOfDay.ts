import dayjs from 'dayjs'
import timezone from 'dayjs/plugin/timezone.js'
import utc from 'dayjs/plugin/utc.js'
import type { Day, Instant } from './calendar'

dayjs.extend(utc)
dayjs.extend(timezone)

export function startOfDay(day: Day, timeZone: string): Instant {
  return dayjs.tz(day, timeZone).valueOf()
}
