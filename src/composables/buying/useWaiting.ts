import { computed, type Ref } from 'vue'
import type { LoadState, QuerySpec } from '@/utils/data/query'
import type { Fulfilment, Order } from '@/utils/model/orders'
import { useLiveQuery } from '../data/useLiveQuery'
import { useSession } from '../session/useSession'

const DELIVERIES_SHOWN = 3
/** Past this a count reads "20+", so that Home costs the same however much is waiting. */
const COUNTED = 20

export interface WaitingCount {
  kind: 'toApprove' | 'toAccept' | 'toShip'
  count: string
  path: string
}

export interface Waiting {
  counts: Readonly<Ref<WaitingCount[]>>
  deliveries: Readonly<Ref<Order[]>>
  moreDeliveries: Readonly<Ref<boolean>>
  state: Readonly<Ref<LoadState>>
  retry: () => void
}

/** What waits for this person, in whichever roles they hold. */
export function useWaiting(): Waiting {
  const session = useSession()

  function partsQuery(state: Fulfilment['state']): QuerySpec | null {
    const { supplierId } = session.user
    if (!session.hasRole('supplier', 'catalog_admin')) return null
    const own: QuerySpec['where'] = supplierId ? [['supplierId', '==', supplierId]] : []
    return { collection: 'fulfilments', where: [...own, ['state', '==', state]], limit: COUNTED + 1 }
  }

  const shipped = useLiveQuery<Order>(() =>
    session.hasRole('buyer')
      ? {
          collection: 'orders',
          where: [
            ['receiverId', '==', session.user.id],
            ['status', '==', 'shipped'],
            ['inTransitAmount', '>', 0],
          ],
          orderBy: [['inTransitAmount', 'desc']],
          limit: DELIVERIES_SHOWN + 1,
        }
      : null,
  )
  const pending = useLiveQuery(() =>
    session.hasRole('approver', 'budget_admin')
      ? { collection: 'orders', where: [['deciderIds', 'array-contains', session.user.id]], limit: COUNTED + 1 }
      : null,
  )
  const queues = [
    { kind: 'toApprove', path: '/approvals', live: pending },
    { kind: 'toAccept', path: '/supplier?state=to_accept', live: useLiveQuery(() => partsQuery('to_accept')) },
    { kind: 'toShip', path: '/supplier?state=to_ship', live: useLiveQuery(() => partsQuery('to_ship')) },
  ] as const
  const sources = [shipped, ...queues.map(({ live }) => live)]

  return {
    counts: computed(() =>
      queues.flatMap(({ kind, path, live }) => {
        const { length } = live.items.value
        return length > 0 ? { kind, path, count: length > COUNTED ? `${COUNTED}+` : String(length) } : []
      }),
    ),
    deliveries: computed(() => shipped.items.value.slice(0, DELIVERIES_SHOWN)),
    moreDeliveries: computed(() => shipped.items.value.length > DELIVERIES_SHOWN),
    state: computed(
      () =>
        (['error', 'ready', 'loading', 'offline'] as const).find((state) =>
          sources.some((source) => source.state.value === state),
        ) ?? 'empty',
    ),
    retry: () => sources.forEach(({ retry }) => retry()),
  }
}
