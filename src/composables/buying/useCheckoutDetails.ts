import { computed, reactive, shallowRef, watch, type Ref } from 'vue'
import { readPreference, writePreference } from '@/services/preferences'
import { activeSitesQuery } from '@/utils/buying/queries'
import type { Budget } from '@/utils/model/budget'
import type { Order, PassOverReason } from '@/utils/model/orders'
import type { DeliverySite } from '@/utils/model/people'
import { ownOrders } from '@/utils/orders/orderQueries'
import { addDays, type Day } from '@/utils/time/calendar'
import { useLiveQuery } from '../data/useLiveQuery'
import { useQueryParam } from '../navigation/useQueryParam'
import { useSession } from '../session/useSession'
import { useBudgetStore } from './useBudgetStore'

interface Fields {
  deliverySiteId: string
  requiredBy: Day
  purpose: string
  budgetId: string
  /** By offer. */
  passOverReasons: Record<string, PassOverReason | null>
}

export interface CheckoutDetails extends Fields {
  readonly sites: DeliverySite[]
  readonly sitesLoading: boolean
  readonly budgets: Budget[]
  readonly budget: Budget | null
  readonly earliestDay: Day
  readonly draftKey: string
  forget: () => void
}

/** Checkout's fields. Each is filled in until the buyer changes it, and what they change is kept on the device. */
export function useCheckoutDetails(key: () => string, deliveryDays: () => number): CheckoutDetails {
  const session = useSession()
  const budgetStore = useBudgetStore()
  const neededBy = useQueryParam('by', '')
  const liveSites = useLiveQuery<DeliverySite>(() => activeSitesQuery)
  const latest = useLiveQuery<Order>(() => ({ ...ownOrders(session.user, 'all'), limit: 1 }))

  const draftKey = computed(() => `checkout.draft.${key()}`)
  const typed = shallowRef<Partial<Fields>>({})
  watch(
    draftKey,
    async (wanted) => {
      typed.value = {}
      const stored = await readPreference<Partial<Fields>>(wanted)
      if (!stored || wanted !== draftKey.value) return
      if (!stored.requiredBy || stored.requiredBy < session.today) delete stored.requiredBy
      typed.value = { ...stored, ...typed.value }
    },
    { immediate: true },
  )

  function field<Name extends keyof Fields>(name: Name, get: (own?: Fields[Name]) => Fields[Name]): Ref<Fields[Name]> {
    return computed({
      get: () => get(typed.value[name]),
      set(value) {
        typed.value = { ...typed.value, [name]: value }
        void writePreference(draftKey.value, typed.value)
      },
    })
  }

  const sites = computed(() => liveSites.items.value.toSorted((a, b) => a.name.localeCompare(b.name, session.locale)))
  const earliestDay = computed(() => addDays(session.today, deliveryDays()))
  const budgetId = field(
    'budgetId',
    (own) => (budgetStore.budgets.find(({ id }) => id === own) ?? budgetStore.preferred)?.id ?? '',
  )

  return reactive({
    // With several sites and no earlier order, guessing could send the goods to the wrong city.
    deliverySiteId: field('deliverySiteId', (own) => {
      const candidates = [own, latest.items.value[0]?.deliverySiteId, sites.value.length === 1 && sites.value[0]?.id]
      return candidates.find((id) => sites.value.some((site) => site.id === id)) || ''
    }),
    requiredBy: field('requiredBy', (own) => own ?? (neededBy.value || earliestDay.value)),
    purpose: field('purpose', (own) => own ?? ''),
    passOverReasons: field('passOverReasons', (own) => own ?? {}),
    budgetId,
    sites,
    sitesLoading: computed(() => [liveSites, latest].some(({ state }) => state.value === 'loading')),
    budgets: computed(() => budgetStore.budgets),
    budget: computed(() => budgetStore.budgets.find(({ id }) => id === budgetId.value) ?? null),
    earliestDay,
    draftKey,
    forget: () => (typed.value = {}),
  })
}
