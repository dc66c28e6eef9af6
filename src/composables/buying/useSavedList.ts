import { computed, type Ref } from 'vue'
import { gatherReviewed } from '@/utils/buying/gather'
import type { ReviewedLine } from '@/utils/buying/lines'
import { readListLines, writeListLines, type ListLine } from '@/utils/buying/savedLists'
import type { LoadState } from '@/utils/data/query'
import type { SavedList } from '@/utils/model/buying'
import { NO_MONEY } from '@/utils/money/fen'
import { useLiveDocument } from '../data/useLiveDocument'
import { useSession } from '../session/useSession'
import { useFillCart } from './useFillCart'
import { useReviewedLines } from './useReviewedLines'
import { useSavedLists } from './useSavedLists'

export interface OpenList {
  list: Readonly<Ref<SavedList | null>>
  lines: Readonly<Ref<ReviewedLine[]>>
  own: Readonly<Ref<boolean>>
  state: Readonly<Ref<LoadState>>
  adding: Readonly<Ref<boolean>>
  retry: () => void
  setQuantity: (offerId: string, quantity: number) => void
  remove: (offerId: string) => void
  addToCart: () => Promise<unknown>
}

/** One saved list at today's prices. */
export function useSavedList(id: () => string): OpenList {
  const session = useSession()
  const { save } = useSavedLists()
  const { fill, busy } = useFillCart()
  const { data: list, ...stored } = useLiveDocument<SavedList>(() => `savedLists/${id()}`)
  const listed = computed(() => readListLines(list.value?.lines ?? ''))
  // A list keeps neither price nor type: both are taken from the catalogue when it goes into the cart.
  const review = useReviewedLines(() =>
    listed.value.map((line) => ({ ...line, unitPrice: NO_MONEY, procurementType: 'open_market' })),
  )
  const lines = computed(() => review.lines.value.map((line) => ({ ...line, unitPrice: line.priceNow })))

  function change(edit: (line: ListLine) => ListLine | []): void {
    if (list.value) save({ ...list.value, lines: writeListLines(listed.value.flatMap(edit)) ?? list.value.lines })
  }

  return {
    list,
    lines,
    own: computed(() => list.value?.ownerId === session.user.id),
    state: computed(() => (list.value ? review.state.value : stored.state.value)),
    adding: busy,
    retry: () => [stored, review].forEach(({ retry }) => retry()),
    setQuantity: (offerId, quantity) => change((line) => (line.offerId === offerId ? { ...line, quantity } : line)),
    remove: (offerId) => change((line) => (line.offerId === offerId ? [] : line)),
    addToCart: () => fill(() => gatherReviewed(lines.value)),
  }
}
