import type { Budget } from '../model/budget'
import type { Day } from '../time/calendar'

export function coversDay(budget: Pick<Budget, 'periodStart' | 'periodEnd'>, day: Day): boolean {
  return budget.periodStart <= day && day <= budget.periodEnd
}

/** The budgets that can be charged today, the default first. */
export function chargeableBudgets(budgets: readonly Budget[], today: Day): Budget[] {
  return budgets
    .filter((budget) => !budget.closed && coversDay(budget, today))
    .sort(
      (a, b) =>
        Number(b.isDefault) - Number(a.isDefault) || a.periodEnd.localeCompare(b.periodEnd) || a.id.localeCompare(b.id),
    )
}
