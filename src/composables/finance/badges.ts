import { computed, type Ref } from 'vue'
import type { Filter, QuerySpec } from '@/utils/data/query'
import type { FundsRequest, ReturnStatus } from '@/utils/model/finance'
import { useLiveQuery } from '../data/useLiveQuery'
import { useSession } from '../session/useSession'

/** A badge shows "99+" beyond this. */
const BADGE_LIMIT = 100

export function fundsRequestsQuery(status: FundsRequest['status']): QuerySpec {
  return { collection: 'fundsRequests', where: [['status', '==', status]], orderBy: [['at', 'desc']] }
}

/** A supplier's own returns, or for a catalogue administrator every supplier's. */
export function sellerReturnsQuery(statuses: readonly ReturnStatus[]): QuerySpec {
  const { supplierId } = useSession().user
  const own: Filter[] = supplierId ? [['supplierId', '==', supplierId]] : []
  return { collection: 'returns', where: [...own, ['status', 'in', statuses]], orderBy: [['createdAt', 'desc']] }
}

function useCount(query: () => QuerySpec): Readonly<Ref<number>> {
  const { items } = useLiveQuery(() => ({ ...query(), limit: BADGE_LIMIT }))
  return computed(() => items.value.length)
}

export function useFundsRequestsBadge(): Readonly<Ref<number>> {
  return useCount(() => fundsRequestsQuery('pending'))
}

export function useReturnsBadge(): Readonly<Ref<number>> {
  return useCount(() => sellerReturnsQuery(['requested']))
}
