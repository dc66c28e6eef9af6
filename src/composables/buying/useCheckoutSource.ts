import { computed, ref, shallowRef, watch, type Ref } from 'vue'
import type { Gathered, LeftOut } from '@/utils/buying/leftOut'
import type { WantedLine } from '@/utils/buying/lines'
import { parseCount } from '@/utils/buying/parseCount'
import type { LoadState } from '@/utils/data/query'
import { MAX_AMOUNT } from '@/utils/limits'
import { PROCUREMENT_TYPES } from '@/utils/model/catalog'
import { fen } from '@/utils/money/fen'
import { useQueryParam } from '../navigation/useQueryParam'
import { useConnection } from '../session/useConnection'
import { lookUpOrder } from './lookUp'
import { useCartStore } from './useCartStore'
import { useTypedQuantities } from './useTypedQuantities'

export interface CheckoutSource {
  /** Names what is being checked out, so that each has a draft of its own. */
  key: Readonly<Ref<string>>
  fromCart: Readonly<Ref<boolean>>
  /** Where Back leads when there is no history. */
  origin: Readonly<Ref<string>>
  lines: Readonly<Ref<WantedLine[]>>
  leftOut: Readonly<Ref<LeftOut[]>>
  state: Readonly<Ref<LoadState>>
  retry: () => void
  setQuantity: (offerId: string, quantity: number) => void
  remove: (offerId: string) => void
  reprice: (accepted: WantedLine[]) => void
  /** Call it once the lines are ordered. */
  forget: () => void
}

const NOTHING: Gathered = { lines: [], leftOut: [] }
const asId = (text: string): string => (/^[\w-]+$/.test(text) ? text : '')

/** The lines that the address names: one of the cart's groups, one offer (Buy now) or an earlier order (Buy again). */
export function useCheckoutSource(): CheckoutSource {
  const cart = useCartStore()
  const { online } = useConnection()
  const [type, again, product, offer, quantity, price] = [
    useQueryParam('type', ''),
    useQueryParam('again', ''),
    useQueryParam('product', ''),
    useQueryParam('offer', ''),
    useQueryParam('quantity', ''),
    useQueryParam('price', ''),
  ]
  const fromCart = computed(() => !again.value && !offer.value)
  const procurementType = computed(
    () => PROCUREMENT_TYPES.find((one) => one === type.value) ?? cart.lines[0]?.procurementType ?? 'open_market',
  )

  const direct = shallowRef(NOTHING)
  const directState = ref<LoadState>('loading')
  const attempts = ref(0)
  const typed = useTypedQuantities(() => again.value || `${offer.value} ${quantity.value}`)
  // In the address, so that a reload keeps a line out and a fresh Buy again brings it back.
  const without = useQueryParam('without', '')
  const directLines = computed(() =>
    direct.value.lines
      .filter(({ offerId }) => !without.value.split(',').includes(offerId))
      .map((line) => ({ ...line, quantity: typed.byOffer.value[line.offerId] ?? line.quantity })),
  )

  function buyNowLine(): Gathered {
    if (!asId(product.value) || !asId(offer.value)) return NOTHING
    const line: WantedLine = {
      productId: product.value,
      offerId: offer.value,
      procurementType: procurementType.value,
      quantity: parseCount(quantity.value) ?? 1,
      unitPrice: fen(Math.min(parseCount(price.value) ?? 0, MAX_AMOUNT)),
    }
    return { lines: [line], leftOut: [] }
  }

  watch(
    [again, offer, quantity, price, attempts],
    async (_, __, onCleanup) => {
      let stale = false
      onCleanup(() => (stale = true))
      direct.value = NOTHING
      directState.value = 'loading'
      await typed.restore()
      const gathered = asId(again.value) ? await lookUpOrder(again.value).catch(() => null) : buyNowLine()
      if (stale) return
      direct.value = gathered ?? NOTHING
      directState.value = gathered ? 'ready' : online.value ? 'error' : 'offline'
    },
    { immediate: true },
  )
  watch(online, () => directState.value === 'offline' && attempts.value++)

  return {
    key: computed(() => again.value || product.value || procurementType.value),
    fromCart,
    origin: computed(() => (fromCart.value ? '/cart' : again.value ? '/home' : `/products/${asId(product.value)}`)),
    lines: computed(() =>
      fromCart.value ? cart.lines.filter((line) => line.procurementType === procurementType.value) : directLines.value,
    ),
    leftOut: computed(() => direct.value.leftOut),
    state: computed(() => (fromCart.value ? cart.state : directState.value)),
    retry: () => (fromCart.value ? cart.retry() : attempts.value++),
    setQuantity(offerId, quantity) {
      if (fromCart.value) void cart.setQuantity(offerId, quantity)
      else typed.set(offerId, quantity)
    },
    remove(offerId) {
      if (fromCart.value) cart.remove(offerId)
      else without.value = without.value ? `${without.value},${offerId}` : offerId
    },
    reprice(accepted) {
      if (fromCart.value) return cart.reprice(accepted)
      const lines = direct.value.lines.map((line) => accepted.find(({ offerId }) => offerId === line.offerId) ?? line)
      direct.value = { ...direct.value, lines }
    },
    forget: typed.forget,
  }
}
