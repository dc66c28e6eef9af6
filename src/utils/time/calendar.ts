import dayjs from 'dayjs'

/** Milliseconds since 1970, UTC. */
export type Instant = number
/** A calendar day, "2027-01-05". Days compare correctly as strings. */
export type Day = string
/** A calendar month, "2027-01". */
export type Month = string

export const HOUR_MS = 3_600_000
export const DAY_MS = 24 * HOUR_MS
export const DEFAULT_TIME_ZONE = 'Asia/Shanghai'

// Building a formatter costs far more than using one.
const clocks = new Map<string, Intl.DateTimeFormat>()

/** "2027-01-05 09:30" on the wall clock of `timeZone`. */
export function wallClock(at: Instant, timeZone: string): string {
  let clock = clocks.get(timeZone)
  if (!clock) {
    // Swedish writes dates in ISO order.
    clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' })
    clocks.set(timeZone, clock)
  }
  return clock.format(at)
}

export function dayAt(at: Instant, timeZone: string): Day {
  return wallClock(at, timeZone).slice(0, 10)
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7)
}

export function addDays(day: Day, days: number): Day {
  return dayjs(day).add(days, 'day').format('YYYY-MM-DD')
}

export function daysBetween(from: Day, to: Day): number {
  return dayjs(to).diff(from, 'day')
}
