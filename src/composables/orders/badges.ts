import { computed, type Ref } from 'vue'
import type { QuerySpec } from '@/utils/data/query'
import { ordersToDecide, partsToSupply } from '@/utils/orders/orderQueries'
import { useLiveQuery } from '../data/useLiveQuery'
import { useSession } from '../session/useSession'

// A badge shows "99+" past this. It counts from a listener, because a count query needs the server.
const MOST_COUNTED = 100

function useCount(query: () => QuerySpec): Ref<number> {
  const { items } = useLiveQuery(() => ({ ...query(), limit: MOST_COUNTED }))
  return computed(() => items.value.length)
}

export function useApprovalsBadge(): Ref<number> {
  const session = useSession()
  return useCount(() => ordersToDecide(session.user))
}

export function useSupplierBadge(): Ref<number> {
  const session = useSession()
  return useCount(() => partsToSupply(session.user, 'to_do'))
}
