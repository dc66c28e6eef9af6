import { computed, shallowRef, watch } from 'vue'
import { call } from '@/services/callables'
import type { BudgetBalance } from '@/utils/callables/orders'
import { MAX_BATCH_APPROVALS } from '@/utils/limits'
import type { Budget } from '@/utils/model/budget'
import type { Order } from '@/utils/model/orders'
import { hasRole } from '@/utils/model/people'
import { useLiveDocuments } from '../data/useLiveDocuments'
import { useConnection } from '../session/useConnection'
import { useSession } from '../session/useSession'

/** The budgets behind orders that wait for this person: live where they may read them, otherwise asked of the server. */
export function useApprovalBudgets(orders: () => readonly Order[]): (order: Order) => BudgetBalance | undefined {
  const session = useSession()
  const { online } = useConnection()
  const mayRead = (order: Order): boolean =>
    hasRole(session.user, 'budget_admin') || session.user.approvesFor.includes(order.departmentId)
  const oneForEachBudget = computed(() => [...new Map(orders().map((order) => [order.budgetId, order])).values()])

  const live = useLiveDocuments<Budget>(() =>
    oneForEachBudget.value.filter(mayRead).map((order) => `budgets/${order.budgetId}`),
  )
  const asked = shallowRef<BudgetBalance[]>([])
  watch(
    [oneForEachBudget, online],
    async ([sample], _, onStale) => {
      const orderIds = sample.filter((order) => !mayRead(order)).map((order) => order.id)
      if (orderIds.length === 0 || !online.value) return
      let stale = false
      onStale(() => (stale = true))
      const outcome = await call('readApprovalBudgets', { orderIds: orderIds.slice(0, MAX_BATCH_APPROVALS) })
      if (outcome.ok && !stale) asked.value = outcome.value
    },
    { immediate: true },
  )

  return (order) => [...live.items.value, ...asked.value].find((budget) => budget.id === order.budgetId)
}
