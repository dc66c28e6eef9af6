import type { RouteLocationNormalized, Router } from 'vue-router'
import { chooseTabs, isOpenTo } from '@/utils/navigation/destinations'
import { useAccount } from '../session/useAccount'
import { destinationsOf } from './routeMeta'

/**
 * Where to send someone instead of `to`, if anywhere. Before sign-in every address stands, so that a link is still
 * there afterwards and its page loads meanwhile; the shell asks again before it shows anything.
 */
export function detourFrom(to: RouteLocationNormalized, router: Router): string | undefined {
  const user = useAccount().profile?.user
  if (!user) return undefined
  if (to.path === '/') return chooseTabs(destinationsOf(user, router.getRoutes()))[0]?.path
  return isOpenTo(user, to.meta.roles) ? undefined : '/no-access'
}
