import type { Budget } from '../model/budget'
import { nextPeriod } from './periods'
import { isSameName } from './settings'

/** "Office 2026–2027" becomes "Office 2027–2028". Numbers that are not the period's years stay. */
export function nextName(budget: Budget): string {
  const yearOf = (day: string): number => Number(day.slice(0, 4))
  const years = [budget.periodStart, budget.periodEnd].map(yearOf)
  const step = yearOf(nextPeriod(budget).periodStart) - yearOf(budget.periodStart)
  return budget.name.replace(/(?<!\d)\d{4}(?!\d)/g, (digits) =>
    years.includes(Number(digits)) ? String(Number(digits) + step) : digits,
  )
}

/** The budget that follows this one: its copy, or its namesake in the next period if someone made that by hand. */
export function successorOf(budget: Budget, budgets: readonly Budget[]): Budget | undefined {
  const siblings = budgets.filter((other) => other.departmentId === budget.departmentId)
  const isNamesake = (other: Budget): boolean =>
    other.periodStart === nextPeriod(budget).periodStart &&
    [budget.name, nextName(budget)].some((name) => isSameName(name, other.name))
  return siblings.find((other) => other.copiedFromId === budget.id) ?? siblings.find(isNamesake)
}

export function canTakeOver(from: Budget, to: Budget): boolean {
  return !to.closed && to.departmentId === from.departmentId && to.periodEnd > from.periodEnd
}
