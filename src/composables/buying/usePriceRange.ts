import { computed, type Ref } from 'vue'
import type { PriceRange } from '@/utils/buying/productQuery'
import { plainYuan, type Fen } from '@/utils/money/fen'
import { parseYuan } from '@/utils/money/parseYuan'
import { useQueryParam } from '../navigation/useQueryParam'

function amountIn(text: string): Fen | null {
  const parsed = parseYuan(text)
  return parsed.ok ? parsed.value : null
}

const textOf = (amount: Fen | null): string => (amount === null ? '' : plainYuan(amount))

/** A list's price filter, kept in the address. */
export function usePriceRange(): Ref<PriceRange> {
  const min = useQueryParam('min', '')
  const max = useQueryParam('max', '')
  return computed({
    get: () => ({ minPrice: amountIn(min.value), maxPrice: amountIn(max.value) }),
    set({ minPrice, maxPrice }) {
      min.value = textOf(minPrice)
      max.value = textOf(maxPrice)
    },
  })
}
