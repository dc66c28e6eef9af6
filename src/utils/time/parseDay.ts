import dayjs from 'dayjs'
import type { Parsed } from '../parsed'
import { addDays, type Day } from './calendar'

export type DayCause = 'empty' | 'not_a_date' | 'no_such_day' | 'ambiguous' | 'short_year'
/** Whether "03/04/2027" starts with its day or its month. */
export type DayOrder = 'day_first' | 'month_first'

const MAX_LENGTH = 60
const MONTHS = 'january february march april may june july august september october november december'.split(' ')
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|\(?(?:星期|周)[一二三四五六日天]\)?/
const TIME = /(?:t|,?\s+)(?:[上下]午\s*)?\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?\s*(?:[ap]m)?\s*(?:z|utc|[+-]\d{2}:?\d{2})?$/
const YEAR_FIRST = /^(\d{4})\s*[-/.年 ]\s*(\d{1,2})\s*[-/.月 ]\s*(\d{1,2})\s*[日号.]?$|^(\d{4})(\d{2})(\d{2})$/
const YEAR_LAST = /^(\d{1,2})[-/. ]\s*(\d{1,2})[-/. ]\s*(\d{4}|\d{2})$/
// Spreadsheets count days from here. Five digits starting with 3 to 6 cover 1982 to 2091.
const SPREADSHEET_EPOCH = '1899-12-30'
const SPREADSHEET_SERIAL = /^([3-6]\d{4})(?:\.\d+)?$/

function tidy(typed: string): string {
  return typed.normalize('NFKC').toLowerCase().replace(WEEKDAY, '').trim().replace(TIME, '').trim()
}

function dayOf(year = '', month = '', date = ''): Parsed<Day, DayCause> {
  if (year.length < 4) return { ok: false, cause: 'short_year' }
  const day = `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`
  return dayjs(day).format('YYYY-MM-DD') === day ? { ok: true, value: day } : { ok: false, cause: 'no_such_day' }
}

function withMonthName(text: string): Parsed<Day, DayCause> {
  const parts = text.replace(/(\d)(?:st|nd|rd|th)\b|\bof\b/g, '$1').match(/[a-z]+|\d+/g) ?? []
  const name = parts.find((part) => /^[a-z]{3,}$/.test(part))
  const month = name ? MONTHS.findIndex((full) => full.startsWith(name)) + 1 : 0
  const [first = '', second = ''] = parts.filter((part) => /^\d+$/.test(part))
  if (month === 0 || parts.length !== 3 || second === '') return { ok: false, cause: 'not_a_date' }
  return first.length === 4 ? dayOf(first, String(month), second) : dayOf(second, String(month), first)
}

function orderShownBy(text: string): DayOrder | null {
  const [, first, second] = YEAR_LAST.exec(text) ?? []
  if (Number(first) > 12) return 'day_first'
  return Number(second) > 12 ? 'month_first' : null
}

/** The order that a file's own dates prove, as "31/12/2027" does. Null if none does, or if they disagree. */
export function dayOrderOf(dates: readonly string[]): DayOrder | null {
  const orders = new Set(dates.map((date) => (date.length > MAX_LENGTH ? null : orderShownBy(tidy(date)))))
  orders.delete(null)
  return orders.size === 1 ? [...orders][0]! : null
}

/**
 * Reads a day as people write it: "2027/1/5", "2027年1月5日", "5 Jan 2027", a spreadsheet's serial number.
 * "03/04/2027" is never guessed: it is read only when `order` is known.
 */
export function parseDay(typed: string, order: DayOrder | null = null): Parsed<Day, DayCause> {
  if (typed.trim().length > MAX_LENGTH) return { ok: false, cause: 'not_a_date' }
  if (typed.trim() === '') return { ok: false, cause: 'empty' }
  const text = tidy(typed)

  const yearFirst = YEAR_FIRST.exec(text)
  if (yearFirst) return dayOf(...yearFirst.slice(1).filter(Boolean))

  const serial = SPREADSHEET_SERIAL.exec(text)
  if (serial) return { ok: true, value: addDays(SPREADSHEET_EPOCH, Number(serial[1])) }

  const [, first, second, year] = YEAR_LAST.exec(text) ?? []
  if (!year) return withMonthName(text)
  const known = Number(first) === Number(second) ? 'day_first' : (orderShownBy(text) ?? order)
  if (!known) return { ok: false, cause: 'ambiguous' }
  return known === 'day_first' ? dayOf(year, second, first) : dayOf(year, first, second)
}
