import { computed, type Ref } from 'vue'
import { MAX_BUDGETS_IN_VIEW } from '@/utils/budget/limits'
import { fullName } from '@/utils/budget/settings'
import type { Budget } from '@/utils/model/budget'
import type { Department } from '@/utils/model/people'
import type { LiveRows } from '../data/useListeners'
import { useLiveQuery } from '../data/useLiveQuery'

const MAX_DEPARTMENTS_LISTED = 2000
const byName = new Intl.Collator('zh-CN').compare

export function inNameOrder(budgets: readonly Budget[]): Budget[] {
  return [...budgets].sort((a, b) => byName(fullName(a), fullName(b)))
}

export function useAllDepartments(): Readonly<Ref<Department[]>> {
  const { items } = useLiveQuery<Department>(() => ({ collection: 'departments', limit: MAX_DEPARTMENTS_LISTED }))
  return computed(() => [...items.value].sort((a, b) => byName(a.name, b.name)))
}

/** Those that end first come first. */
export function useOpenBudgets(): LiveRows<Budget> {
  return useLiveQuery<Budget>(() => ({
    collection: 'budgets',
    where: [['closed', '==', false]],
    orderBy: [['periodEnd', 'asc']],
    limit: MAX_BUDGETS_IN_VIEW,
  }))
}
