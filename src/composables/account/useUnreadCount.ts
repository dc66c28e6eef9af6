import { computed, type Ref } from 'vue'
import type { QuerySpec } from '@/utils/data/query'
import { useLiveQuery } from '../data/useLiveQuery'
import { useSession } from '../session/useSession'

/** A badge shows no more than "99+". */
const MAX_COUNTED = 100

export function unreadNoticesOf(userId: string): QuerySpec {
  return { collection: `users/${userId}/inbox`, where: [['read', '==', false]], limit: MAX_COUNTED }
}

export function useUnreadCount(): Readonly<Ref<number>> {
  const session = useSession()
  const { items } = useLiveQuery(() => unreadNoticesOf(session.user.id))
  return computed(() => items.value.length)
}
