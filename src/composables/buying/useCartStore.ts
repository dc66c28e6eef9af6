import { until } from '@vueuse/core'
import { defineStore } from 'pinia'
import { computed, reactive, shallowRef } from 'vue'
import type { LeftOut } from '@/utils/buying/leftOut'
import type { WantedLine } from '@/utils/buying/lines'
import { MAX_ORDER_LINES, MAX_QUANTITY } from '@/utils/limits'
import { cartLineIdOf, PROCUREMENT_TYPES, type CartLine } from '@/utils/model/catalog'
import { remove as removal, set, type Write } from '@/utils/plans/plan'
import { useLiveQuery } from '../data/useLiveQuery'
import { useSession } from '../session/useSession'
import { useOwnWrites } from './useOwnWrites'

export const useCartStore = defineStore('cart', () => {
  const session = useSession()
  const write = useOwnWrites()
  const stored = useLiveQuery<CartLine>(() =>
    session.hasRole('buyer')
      ? {
          collection: 'cartLines',
          where: [['userId', '==', session.user.id]],
          limit: MAX_ORDER_LINES * PROCUREMENT_TYPES.length,
        }
      : null,
  )
  /** Quantities by offer that the listener has not echoed yet, or that cannot be stored, such as 0. */
  const typed = reactive(new Map<string, number>())
  /** What the last list or order that went into the cart could not bring along. */
  const leftOut = shallowRef<LeftOut[]>([])

  const lines = computed(() =>
    stored.items.value
      .map((line) => ({ ...line, quantity: typed.get(line.offerId) ?? line.quantity }))
      .sort((a, b) => a.addedAt - b.addedAt),
  )
  const lineOf = (offerId: string): CartLine | undefined => lines.value.find((line) => line.offerId === offerId)
  const quantityOf = (offerId: string): number => lineOf(offerId)?.quantity ?? 0

  function saving({ productId, offerId, quantity, unitPrice, procurementType }: WantedLine, addedAt: number): Write {
    const { id: userId, enterpriseId } = session.user
    typed.delete(offerId)
    return set<CartLine>('cartLines', {
      ...{ id: cartLineIdOf(userId, offerId), enterpriseId, userId, productId, offerId, procurementType, unitPrice },
      quantity: Math.max(1, Math.min(quantity, MAX_QUANTITY)),
      addedAt: lineOf(offerId)?.addedAt ?? addedAt,
    })
  }

  function removing(offerId: string): Write {
    typed.delete(offerId)
    return removal('cartLines', cartLineIdOf(session.user.id, offerId))
  }

  /** Adds to what is there. Adds nothing, and answers false, if a group would be more than an order holds. */
  async function add(wanted: readonly WantedLine[]): Promise<boolean> {
    await until(stored.state).not.toBe('loading')
    const merged = new Map<string, WantedLine>()
    for (const line of wanted) {
      const quantity = line.quantity + (merged.get(line.offerId)?.quantity ?? quantityOf(line.offerId))
      merged.set(line.offerId, { ...line, quantity })
    }
    const after = [...lines.value.filter((line) => !merged.has(line.offerId)), ...merged.values()]
    const sizes = PROCUREMENT_TYPES.map((type) => after.filter((line) => line.procurementType === type).length)
    if (Math.max(...sizes) > MAX_ORDER_LINES) return false

    const now = Date.now()
    void write(...[...merged.values()].map((line, index) => saving(line, now + index)))
    return true
  }

  async function setQuantity(offerId: string, quantity: number): Promise<void> {
    const line = lineOf(offerId)
    if (!line) return
    const storable = quantity >= 1 && quantity <= MAX_QUANTITY
    const written = storable ? write(saving({ ...line, quantity }, line.addedAt)) : null
    typed.set(offerId, quantity)
    await written
    if (storable && typed.get(offerId) === quantity) typed.delete(offerId)
  }

  /** Moves a line to another offer of the same goods, keeping its place. */
  function replace(offerId: string, wanted: WantedLine): void {
    const line = lineOf(offerId)
    if (!line) return
    const quantity = wanted.quantity + quantityOf(wanted.offerId)
    void write(saving({ ...wanted, quantity }, line.addedAt), removing(offerId))
  }

  return {
    lines,
    leftOut,
    state: stored.state,
    count: computed(() => lines.value.length),
    retry: stored.retry,
    quantityOf,
    add,
    setQuantity,
    replace,
    /** Stores the prices that the buyer has now seen and accepted. */
    reprice: (accepted: readonly WantedLine[]): void => void write(...accepted.map((line) => saving(line, Date.now()))),
    remove: (...offerIds: string[]): void => void write(...offerIds.map(removing)),
  }
})
