import type { Approval, Order, OrderLine } from '@/utils/model/orders'
import { recordsOf } from '@/utils/orders/orderQueries'
import { readQuery } from '../data/readOnce'
import { useSession } from '../session/useSession'
import { useFiles } from '../useFiles'

export function useOrderSheet(): (order: Order, lines: readonly OrderLine[]) => Promise<void> {
  const session = useSession()
  const { printOrShare } = useFiles()
  return async (order, lines) => {
    const [{ orderSheet }, approvals] = await Promise.all([
      import('@/utils/orders/orderSheet'),
      readQuery<Approval>(recordsOf(order.id, 'approvals')),
    ])
    const { enterprise, locale } = session
    await printOrShare(
      orderSheet({ order, lines, approvals, enterprise, locale, now: Date.now() }),
      `${order.number}.html`,
    )
  }
}
