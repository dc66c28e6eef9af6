import type { BudgetRow } from '../callables/finance'
import { refuse, Refused } from '../callables/refusal'
import type { RowOutcome } from '../imports/kind'
import { budgetFieldText } from '../locales/budgetFields'
import type { Budget } from '../model/budget'
import type { Department } from '../model/people'
import type { Localized } from '../model/stored'
import { formatYuan, NO_MONEY, type Fen } from '../money/fen'
import type { Plan } from '../plans/plan'
import type { Day } from '../time/calendar'
import type { BudgetBook, BudgetTerms } from './budgetBook'
import { DEFAULT_WARN_PERCENT } from './newBudget'
import { calendarYear, coversDay, overlaps, yearFrom, yearUntil, type Period } from './periods'
import { changedSettings, isSameName, settingsOf, type BudgetSettings } from './settings'

const IMPORTED = { cause: 'imported', reason: '' } as const

export function departmentsNamed(departments: readonly Department[], name: string): Department[] {
  return departments.filter((department) => isSameName(department.name, name))
}

function departmentOf(departments: readonly Department[], { department: name }: BudgetRow): Department {
  const [department, namesake] = departmentsNamed(departments, name)
  if (namesake) refuse('budget_department_ambiguous', { params: { department: name } })
  return department ?? refuse('budget_department_unknown', { params: { department: name } })
}

/** The budget that a row means: by its start, else its end, else the current one, and by name if the row has one. */
function findExisting(budgets: readonly Budget[], row: BudgetRow, today: Day): Budget | undefined {
  const inPeriod = (budget: Budget): boolean => {
    if (row.periodStart) return budget.periodStart === row.periodStart
    return row.periodEnd ? budget.periodEnd === row.periodEnd : coversDay(budget, today)
  }
  const [budget, rival] = budgets.filter((one) => inPeriod(one) && isSameName(one.name, row.name ?? one.name))
  return rival ? refuse('budget_ambiguous', { params: { department: row.department } }) : budget
}

/** Whatever the row leaves open makes the period a year. */
function periodOf({ periodStart, periodEnd }: BudgetRow, today: Day): Period {
  if (periodStart) return periodEnd ? { periodStart, periodEnd } : yearFrom(periodStart)
  return periodEnd ? yearUntil(periodEnd) : calendarYear(today.slice(0, 4))
}

/** With no limit given, every order goes to approval: the safe side. */
function defaultsFor(budgets: readonly Budget[], row: BudgetRow, name: string, today: Day): BudgetSettings {
  const period = periodOf(row, today)
  const isDefault = !budgets.some((other) => other.isDefault && !other.closed && overlaps(other, period))
  const limits = { approvalAbove: NO_MONEY, warnPercent: DEFAULT_WARN_PERCENT, hardStop: true }
  return { name, allocated: row.allocated, ...period, ...limits, isDefault }
}

function describeChanges(before: BudgetSettings, after: BudgetSettings): Localized {
  const shown = (settings: BudgetSettings, key: keyof BudgetSettings): string => {
    const value = settings[key]
    if (typeof value === 'boolean') return value ? '✓' : '✗'
    if (key === 'warnPercent') return `${value}%`
    return typeof value === 'number' ? formatYuan(value as Fen) : value
  }
  const wordedIn = (locale: keyof Localized): string =>
    changedSettings(before, after)
      .map((key) => `${budgetFieldText.messages[key][locale]} ${shown(before, key)} → ${shown(after, key)}`)
      .join(' · ')
  return { zh: wordedIn('zh'), en: wordedIn('en') }
}

function importRow(book: BudgetBook, department: Department, row: BudgetRow, today: Day): Omit<RowOutcome, 'row'> {
  const budgets = book.ofDepartment(department.id)
  const existing = findExisting(budgets, row, today)
  const given = Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null))
  // Another spelling of the name finds a budget, and does not rename it.
  const start = existing ?? defaultsFor(budgets, row, row.name ?? department.name, today)
  const settings = settingsOf({ ...start, ...given, name: start.name })
  const terms: BudgetTerms = { ...settings, departmentId: department.id, departmentName: department.name }
  if (terms.periodEnd < terms.periodStart) refuse('period_reversed')

  if (!existing) {
    book.add(terms, IMPORTED)
    return { status: 'new' }
  }
  if (changedSettings(existing, terms).length === 0) return { status: 'unchanged' }
  book.edit(existing, terms, IMPORTED)
  return { status: 'changed', note: describeChanges(existing, terms) }
}

/** Adds and changes budgets. One that the file leaves out is not touched, and a refused row stops no other. */
export function planImport(
  book: BudgetBook,
  departments: readonly Department[],
  rows: readonly BudgetRow[],
  today: Day,
): Plan<RowOutcome[]> {
  const result = rows.map((row): RowOutcome => {
    try {
      return { row: row.row, ...importRow(book, departmentOf(departments, row), row, today) }
    } catch (error) {
      if (error instanceof Refused) return { row: row.row, status: 'refused', refusal: error.refusal }
      throw error
    }
  })
  return { writes: book.writes(), result }
}
