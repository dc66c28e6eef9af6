import { useIntersectionObserver } from '@vueuse/core'
import { computed, onMounted, onUpdated, ref, shallowRef, type Ref } from 'vue'
import { REACH, stepToward, type Span } from '@/utils/data/rowWindow'

/** Shorter lists are drawn whole, so that the browser can search and print them. */
const WHOLE_UP_TO = 200
const BLOCK_ROWS = 12

interface Gap {
  block: number
  height: number
}

interface RowWindow {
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
  const [first, end] = [ref(0), ref(REACH + 1)]
  const heights: number[] = []
  let inView = 0

  const drawn = computed((): Span => {
    const count = blockCount.value
    if (rowCount() <= WHOLE_UP_TO) return { first: 0, end: count }
    return { first: Math.min(first.value, count - 1), end: Math.min(end.value, count) }
  })
  const gaps = (from: number, to: number): Gap[] =>
    Array.from({ length: to - from }, (_, index) => from + index).map((block) => ({
      block,
      height: heights[block] ?? heights[0] ?? innerHeight,
    }))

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
    const isWhole = rowCount() <= WHOLE_UP_TO
    const from = isWhole ? drawn.value : { first: first.value, end: end.value }
    ;({ first: first.value, end: end.value } = stepToward(inView, from, blockCount.value))
  })
  onMounted(findStarts)
  onUpdated(findStarts)

  return {
    range: computed(() => [drawn.value.first * blockRows.value, drawn.value.end * blockRows.value]),
    above: computed(() => gaps(0, drawn.value.first)),
    below: computed(() => gaps(drawn.value.end, blockCount.value)),
  }
}
