import { useEventListener, useResizeObserver } from '@vueuse/core'
import { computed, watch, type Ref } from 'vue'
import { keysFor, type ElementKeys } from '@/utils/data/rowWindow'

const SKIPPABLE = 'data-skippable'

/**
 * Pairs each of `rows` with the key of its element. While `reuses`, the element of a row that has gone is passed on to a
 * new one, since collecting the garbage of thousands would stall a scroll.
 */
export function useRowElements<Row extends { id: string }>(
  list: Readonly<Ref<HTMLElement | null>>,
  rows: Readonly<Ref<Row[]>>,
  reuses: Readonly<Ref<boolean>>,
): Readonly<Ref<[key: symbol, row: Row][]>> {
  // These are never passed on: one may hold typed text, the focus, an open swipe or half a click.
  const touched = new Set<symbol>()
  const keys = computed<ElementKeys>((before = new Map()) =>
    keysFor(
      rows.value.map(({ id }) => id),
      before,
      (key) => reuses.value && !touched.has(key),
    ),
  )
  const keyed = computed(() => rows.value.map((row): [symbol, Row] => [keys.value.get(row.id)!, row]))
  const elements = (): Element[] => [...(list.value?.querySelectorAll(':scope > :not(.gap)') ?? [])]

  function noteTouch({ target }: Event): void {
    const [key] = keyed.value[elements().findIndex((element) => element.contains(target as Node))] ?? []
    if (key) touched.add(key)
  }
  useEventListener(list, ['pointerdown', 'focusin'], noteTouch, { capture: true, passive: true })

  // A hidden page is laid out afresh when it comes back. By then the browser knows each row's height, and may skip those
  // out of sight. It does not know a new row's, which must be as tall as the gap that it replaces.
  useResizeObserver(list, ([entry]) => {
    if (entry?.contentRect.width === 0) elements().forEach((element) => element.setAttribute(SKIPPABLE, ''))
  })
  function unmarkPassedOn(_: ElementKeys, before: ElementKeys): void {
    const drawn = elements()
    for (const [place, { id }] of rows.value.entries()) if (!before.has(id)) drawn[place]?.removeAttribute(SKIPPABLE)
  }
  watch(keys, unmarkPassedOn, { flush: 'post' })

  return keyed
}
