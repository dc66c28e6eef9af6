import { useIntersectionObserver } from '@vueuse/core'
import { computed, onMounted, onUpdated, ref, shallowRef, type Ref } from 'vue'
import { stepToward, WHOLE_UP_TO, type Span } from '@/utils/data/rowWindow'

const BLOCK_ROWS = 12
/** The blocks that are drawn at once. */
const FIRST_DRAWN = 2

interface Gap {
  block: number
  height: number
}

interface RowWindow {
  /** Rows far from the screen stay undrawn. */
  isLong: Readonly<Ref<boolean>>
  /** The rows to draw. */
  range: Readonly<Ref<[start: number, end: number]>>
  above: Readonly<Ref<Gap[]>>
  below: Readonly<Ref<Gap[]>>
}

/**
 * Draws the blocks of rows near the screen, and a gap of the same height for each other block. It goes by what comes
 * into view and not by a scroller's offset, so it suits a list, a table and a grid, in a page or a dialog.
 */
export function useRowWindow(list: Readonly<Ref<HTMLElement | null>>, rowCount: () => number): RowWindow {
  const blockRows = ref(BLOCK_ROWS)
  const blockCount = computed(() => Math.ceil(rowCount() / blockRows.value))
  const isLong = computed(() => rowCount() > WHOLE_UP_TO)
  const [first, end] = [ref(0), ref(FIRST_DRAWN)]
  const heights: number[] = []
  let inView = 0

  // A list that has shrunk away from what was drawn starts again from its top.
  const drawn = computed((): Span => {
    const span =
      first.value < blockCount.value ? { first: first.value, end: end.value } : { first: 0, end: FIRST_DRAWN }
    // A short list draws a few rows more at once, or one that a new row pushes down would be torn down for a frame.
    const isNearlyAll = rowCount() <= (span.end + (isLong.value ? 0 : 0.5)) * blockRows.value
    return isNearlyAll ? { ...span, end: blockCount.value } : span
  })
  const fullHeightOf = (block: number): number => heights[block] ?? heights[0] ?? innerHeight
  const heightOf = (block: number): number => Math.min(1, rowCount() / blockRows.value - block) * fullHeightOf(block)
  const gaps = (from: number, to: number): Gap[] =>
    Array.from({ length: to - from }, (_, index) => ({ block: from + index, height: heightOf(from + index) }))

  /** Each block's first element: its gap, or its first row. */
  const starts = shallowRef<HTMLElement[]>([])
  function findStarts(): void {
    const { first, end } = drawn.value
    const children = [...list.value!.children] as HTMLElement[]
    const rowsEnd = children.length - (blockCount.value - end)
    const isStart = (index: number): boolean =>
      index < first || index >= rowsEnd || (index - first) % blockRows.value === 0
    starts.value = blockCount.value > 1 ? children.filter((_, index) => isStart(index)) : []
  }

  function measure(element: HTMLElement): void {
    const { gridTemplateColumns, display, rowGap } = getComputedStyle(element)
    const across = display === 'grid' ? gridTemplateColumns.split(' ').length : 1
    // Whole lines of tiles, or those after a gap would change columns.
    blockRows.value = across * Math.ceil(BLOCK_ROWS / across)
    const topOf = (block: number): number => starts.value[block]!.getBoundingClientRect().top
    for (let block = drawn.value.first; block < Math.min(drawn.value.end, starts.value.length - 1); block++) {
      heights[block] = topOf(block + 1) - topOf(block) - (parseFloat(rowGap) || 0)
    }
  }

  // Each redraw observes afresh, which calls this again a frame later, until there is no step left to take.
  useIntersectionObserver(starts, (entries) => {
    if (!list.value?.offsetHeight) return
    const entered = entries.findLast((entry) => entry.isIntersecting)
    if (entered) inView = Math.max(0, starts.value.indexOf(entered.target as HTMLElement))
    measure(list.value)
    // A screenful and a block more, going by the block before, since the last one is never measured.
    const reach = isLong.value ? Math.ceil(innerHeight / fullHeightOf(inView - 1)) + 1 : Infinity
    const next = stepToward(Math.min(inView, blockCount.value - 1), drawn.value, reach, blockCount.value)
    first.value = next.first
    end.value = next.end
  })
  onMounted(findStarts)
  onUpdated(findStarts)

  return {
    isLong,
    range: computed(() => [drawn.value.first * blockRows.value, drawn.value.end * blockRows.value]),
    above: computed(() => gaps(0, drawn.value.first)),
    below: computed(() => gaps(drawn.value.end, blockCount.value)),
  }
}
