import { computed, type Ref } from 'vue'
import type { QuerySpec } from '@/utils/data/query'
import { useLiveQuery } from '../data/useLiveQuery'

const MAX_COUNTED = 100

export const WAITING_RISES: QuerySpec = {
  collection: 'offers',
  where: [['proposedPrice', '>', 0]],
  orderBy: [['proposedPrice', 'asc']],
}

export function useWaitingRises(): Ref<number> {
  const { items } = useLiveQuery(() => ({ ...WAITING_RISES, limit: MAX_COUNTED }))
  return computed(() => items.value.length)
}
