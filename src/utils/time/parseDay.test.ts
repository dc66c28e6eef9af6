import dayjs from 'dayjs'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { addDays } from './calendar'
import { dayOrderOf, parseDay } from './parseDay'

const seeded = { seed: 20270105, numRuns: 1000 }
const days = fc.nat(20_000).map((count) => addDays('2000-01-01', count))

describe('parseDay', () => {
  it.each([
    '2027/1/5',
    '2027年1月5日',
    '２０２７．０１．０５',
    '20270105',
    '46392',
    '2027-01-05T00:00:00Z',
    '2027/1/5 0:00',
    '2027年1月5日 星期二',
    'Tuesday, January 5th, 2027',
    '05-JAN-2027',
  ])('reads %s', (typed) => expect(parseDay(typed)).toEqual({ ok: true, value: '2027-01-05' }))

  it.each([
    ['', 'empty'],
    ['soon', 'not_a_date'],
    ['Jan 2027', 'not_a_date'],
    ['2027-02-29', 'no_such_day'],
    ['01/02/2027', 'ambiguous'],
    ['31/12/27', 'short_year'],
  ])('refuses %j as %s', (typed, cause) => expect(parseDay(typed)).toEqual({ ok: false, cause }))

  it("takes the order from the file's other dates, unless they disagree", () => {
    expect(parseDay('01/02/2027', dayOrderOf(['31/12/2027']))).toEqual({ ok: true, value: '2027-02-01' })
    expect(parseDay('01/02/2027', dayOrderOf(['12/31/2027']))).toEqual({ ok: true, value: '2027-01-02' })
    expect(dayOrderOf(['31/12/2027', '12/31/2027'])).toBeNull()
  })

  it('reads back every day in every clear spelling', () => {
    const formats = fc.constantFrom('YYYY-MM-DD', 'YYYY/M/D', 'YYYY年M月D日', 'D MMM YYYY', 'dddd, MMMM D, YYYY')
    const readsBack = (value, format) => void expect(parseDay(dayjs(value).format(format))).toEqual({ ok: true, value })
    fc.assert(fc.property(days, formats, readsBack), seeded)
  })

  it('never takes a day for a month', () => {
    const neverWrong = (day, format) => {
      const read = parseDay(dayjs(day).format(format))
      return read.ok ? read.value === day : read.cause === 'ambiguous'
    }
    fc.assert(fc.property(days, fc.constantFrom('DD/MM/YYYY', 'M/D/YYYY', 'D.M.YYYY'), neverWrong), seeded)
  })
})
