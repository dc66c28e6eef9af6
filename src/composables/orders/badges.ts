import type { Ref } from 'vue'
import { ordersToDecide, partsToSupply } from '@/utils/orders/orderQueries'
import { useBadgeCount } from '../navigation/useBadgeCount'
import { useSession } from '../session/useSession'

export function useApprovalsBadge(): Readonly<Ref<number>> {
  const session = useSession()
  return useBadgeCount(() => ordersToDecide(session.user))
}

export function useSupplierBadge(): Readonly<Ref<number>> {
  const session = useSession()
  return useBadgeCount(() => partsToSupply(session.user, 'to_do'))
}
