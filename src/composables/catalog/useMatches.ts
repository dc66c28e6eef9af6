import { computed, type Ref } from 'vue'
import type { QuerySpec } from '@/utils/data/query'
import type { CatalogMatch } from '@/utils/model/listings'
import { useLiveQuery } from '../data/useLiveQuery'

/** The likeliest pairs are reviewed first, and the latest decisions listed first. */
export function matchesIn(state: CatalogMatch['state']): QuerySpec {
  return {
    collection: 'matches',
    where: [['state', '==', state]],
    orderBy: [[state === 'pending' ? 'score' : 'at', 'desc']],
  }
}

export function useHasPendingMatches(): Ref<boolean> {
  const { items } = useLiveQuery(() => ({ ...matchesIn('pending'), limit: 1 }))
  return computed(() => items.value.length > 0)
}
