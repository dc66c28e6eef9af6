import type { Ref } from 'vue'
import type { QuerySpec } from '@/utils/data/query'
import { useBadgeCount } from '../navigation/useBadgeCount'
import { useSession } from '../session/useSession'

export function unreadNoticesOf(userId: string): QuerySpec {
  return { collection: `users/${userId}/inbox`, where: [['read', '==', false]] }
}

export function useUnreadCount(): Readonly<Ref<number>> {
  const session = useSession()
  return useBadgeCount(() => unreadNoticesOf(session.user.id))
}
