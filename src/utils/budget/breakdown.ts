import type { BudgetTotals } from '../model/budget'
import { fen, type Fen } from '../money/fen'

/** For each way of breaking spend down: where its totals are kept, and the spend line's field that it groups by. */
export const BREAKDOWNS = {
  month: { kept: 'spentByMonth', field: 'month' },
  scenario: { kept: 'spentByScenario', field: 'scenario' },
  supplier: { kept: 'spentBySupplier', field: 'supplierId' },
} as const

export type Breakdown = keyof typeof BREAKDOWNS

export function keptAmounts(totals: BudgetTotals, breakdown: Breakdown): Record<string, Fen> {
  return totals[BREAKDOWNS[breakdown].kept]
}

/** Several budgets' kept totals added up: months in order, anything else largest first. */
export function sumBreakdown(all: readonly BudgetTotals[], breakdown: Breakdown): { key: string; amount: Fen }[] {
  const sums = new Map<string, number>()
  for (const [key, amount] of all.flatMap((totals) => Object.entries(keptAmounts(totals, breakdown)))) {
    sums.set(key, (sums.get(key) ?? 0) + amount)
  }
  return [...sums]
    .map(([key, amount]) => ({ key, amount: fen(amount) }))
    .sort((a, b) => (breakdown === 'month' ? a.key.localeCompare(b.key) : b.amount - a.amount))
}
