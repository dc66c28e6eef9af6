import { computed, type Ref } from 'vue'
import { reviewLines, type ReviewedLine, type WantedLine } from '@/utils/buying/lines'
import type { LoadState } from '@/utils/data/query'
import type { Offer, Product } from '@/utils/model/catalog'
import { useLiveDocuments } from '../data/useLiveDocuments'
import { useConnection } from '../session/useConnection'
import { useSession } from '../session/useSession'

export interface ReviewedLines {
  lines: Readonly<Ref<ReviewedLine[]>>
  state: Readonly<Ref<LoadState>>
  retry: () => void
}

/** Wanted lines with their live offers and products. */
export function useReviewedLines(wanted: () => readonly WantedLine[]): ReviewedLines {
  const session = useSession()
  const { online } = useConnection()
  const offers = useLiveDocuments<Offer>(() => wanted().map((line) => `offers/${line.offerId}`))
  const products = useLiveDocuments<Product>(() => {
    const productIds = new Map(offers.items.value.map((offer) => [offer.id, offer.productId]))
    return wanted().map((line) => `products/${productIds.get(line.offerId) ?? line.productId}`)
  })
  const states = computed(() => [offers.state.value, products.state.value])
  const loading = computed(() => states.value.includes('loading'))

  const lines = computed(() => {
    const catalog = { offers: offers.items.value, products: products.items.value }
    return reviewLines(wanted(), { ...catalog, complete: online.value && !loading.value }, session.locale)
  })
  const state = computed((): LoadState => {
    if (states.value.includes('error')) return 'error'
    if (lines.value.length === 0) return 'empty'
    // Lines that are on screen stay there while a further one loads.
    return loading.value && !lines.value.some((line) => line.offer && line.product) ? 'loading' : 'ready'
  })

  return { lines, state, retry: () => [offers, products].forEach(({ retry }) => retry()) }
}
