import { useIntersectionObserver } from '@vueuse/core'
import { computed, onMounted, onUpdated, ref, shallowRef, type Ref } from 'vue'
import { stepToward, WHOLE_UP_TO, type Span } from '@/utils/data/rowWindow'

const BLOCK_ROWS = 12
/** Tall rows take longer to draw, so a block has only as many as fill this. */
const BLOCK_PX = 1200
/** The blocks that are drawn at once. */
const FIRST_DRAWN = 2

interface RowWindow {
  /** Rows far from the screen stay undrawn. */
  isLong: Readonly<Ref<boolean>>
  /** The rows to draw. */
  range: Readonly<Ref<[start: number, end: number]>>
  /** The height of the undrawn rows on each side, or null if there are none. */
  above: Readonly<Ref<number | null>>
  below: Readonly<Ref<number | null>>
}

/**
 * Draws the blocks of rows near the screen, between two gaps as tall as the other blocks. It goes by what comes into
 * view and not by a scroller's offset, so it suits a list, a table and a grid, in a page or a dialog.
 */
export function useRowWindow(list: Readonly<Ref<HTMLElement | null>>, rowCount: () => number): RowWindow {
  const blockRows = ref(BLOCK_ROWS)
  const blockCount = computed(() => Math.ceil(rowCount() / blockRows.value))
  const isLong = computed(() => rowCount() > WHOLE_UP_TO)
  const [first, end] = [ref(0), ref(FIRST_DRAWN)]
  /** Of each block that has been drawn, with the space up to the next. */
  let heights: number[] = []
  let [inView, lineSpacing, firstRowHeight] = [0, 0, 0]

  // A list that has shrunk away from what was drawn starts again from its top.
  const drawn = computed((): Span => {
    const span =
      first.value < blockCount.value ? { first: first.value, end: end.value } : { first: 0, end: FIRST_DRAWN }
    // A short list draws a few rows more at once, or one that a new row pushes down would be torn down for a frame.
    const isNearlyAll = rowCount() <= (span.end + (isLong.value ? 0 : 0.5)) * blockRows.value
    return isNearlyAll ? { ...span, end: blockCount.value } : span
  })
  const heightOf = (block: number): number => heights[block] ?? heights[0] ?? innerHeight
  function gapFor(from: number, to: number): number | null {
    let height = -lineSpacing
    for (let block = from; block < to; block++) {
      height += Math.min(1, rowCount() / blockRows.value - block) * heightOf(block)
    }
    return from < to ? height : null
  }

  /** The gaps, and each drawn block's first row, with the block at which they start. */
  const starts = shallowRef(new Map<HTMLElement, number>())
  function findStarts(): void {
    const { first, end } = drawn.value
    const children = [...list.value!.children] as HTMLElement[]
    const found = new Map(first > 0 ? [[children.shift()!, 0]] : [])
    // The gap below follows whole blocks, so it is found like one.
    for (let block = first; block < Math.min(end + 1, blockCount.value); block++) {
      found.set(children[(block - first) * blockRows.value]!, block)
    }
    starts.value = blockCount.value > 1 ? found : new Map()
  }

  /** The block at the top of what shows of a start, which for a gap need not be its first. */
  function blockOf({ target, intersectionRect, boundingClientRect }: IntersectionObserverEntry): number {
    let block = starts.value.get(target as HTMLElement) ?? inView
    let hidden = intersectionRect.top - boundingClientRect.top
    while (block < blockCount.value - 1 && hidden >= heightOf(block)) hidden -= heightOf(block++)
    return block
  }

  /** Gives the number of rows that a block should have. */
  function measure(element: HTMLElement): number {
    const { gridTemplateColumns, display, rowGap } = getComputedStyle(element)
    lineSpacing = parseFloat(rowGap) || 0
    const tops = new Map([...starts.value].map(([start, block]) => [block, start.getBoundingClientRect().top]))
    for (let block = drawn.value.first; block < drawn.value.end && tops.has(block + 1); block++) {
      heights[block] = tops.get(block + 1)! - tops.get(block)!
    }
    if (drawn.value.first === 0) firstRowHeight = (element.firstElementChild as HTMLElement).offsetHeight
    // Whole lines of tiles, or those after a gap would change columns.
    const across = display === 'grid' ? gridTemplateColumns.split(' ').length : 1
    return across * Math.ceil(Math.min(BLOCK_ROWS / across, BLOCK_PX / firstRowHeight))
  }

  function regroup(rows: number): void {
    const scale = blockRows.value / rows
    const span = drawn.value
    first.value = Math.floor(span.first * scale)
    end.value = Math.ceil(span.end * scale)
    inView = Math.floor(inView * scale)
    heights = [heightOf(span.first) / scale]
    blockRows.value = rows
  }

  // Each redraw observes afresh, which calls this again a frame later, until there is no step left to take.
  useIntersectionObserver(
    computed(() => [...starts.value.keys()]),
    (entries) => {
      if (!list.value?.offsetHeight) return
      const entered = entries.findLast((entry) => entry.isIntersecting)
      if (entered) inView = blockOf(entered)
      const rows = measure(list.value)
      if (rows !== blockRows.value) return regroup(rows)
      // A screenful and a block more, going by the block before, since the last one is never measured.
      const reach = isLong.value ? Math.ceil(innerHeight / heightOf(inView - 1)) + 1 : Infinity
      const next = stepToward(Math.min(inView, blockCount.value - 1), drawn.value, reach, blockCount.value)
      first.value = next.first
      end.value = next.end
    },
  )
  onMounted(findStarts)
  onUpdated(findStarts)

  return {
    isLong,
    range: computed(() => [drawn.value.first * blockRows.value, drawn.value.end * blockRows.value]),
    above: computed(() => gapFor(0, drawn.value.first)),
    below: computed(() => gapFor(drawn.value.end, blockCount.value)),
  }
}
