import { injectLocal, provideLocal, useTimeoutFn } from '@vueuse/core'
import type { Ref } from 'vue'
import { pagesAmong } from '@/utils/data/paging'
import { UNDRAWN_ROWS, type OnUndrawnRows } from '@/utils/data/rowWindow'

const SCROLL_PAUSE_MS = 250

/**
 * Keeps `resting` to the places of the pages that a long list below leaves undrawn. A page wakes only once the
 * scrolling pauses, so those that fly past cost no reads.
 */
export function useRestingPages<Row extends { id: string }>(
  pages: Readonly<Ref<(readonly Row[] | undefined)[]>>,
  resting: () => Ref<number[]>,
): void {
  const { start: wakeSoon } = useTimeoutFn(
    (places: Ref<number[]>, undrawn: number[]) => (places.value = undrawn),
    SCROLL_PAUSE_MS,
    { immediate: false },
  )
  const reportFurther = injectLocal<OnUndrawnRows | null>(UNDRAWN_ROWS, null)
  provideLocal<OnUndrawnRows>(UNDRAWN_ROWS, (rows) => {
    const [places, undrawn] = [resting(), pagesAmong(rows as Row[], pages.value)]
    places.value = [...new Set([...places.value, ...undrawn])]
    wakeSoon(places, undrawn)
    reportFurther?.(rows)
  })
}
