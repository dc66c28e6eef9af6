import { shallowRef, watch, type Ref } from 'vue'

/** Each heading's share of its row, as it was when `holds` last became true. Empty while it is false. */
export function useColumnShares(
  headings: Readonly<Ref<HTMLTableRowElement | null>>,
  holds: () => boolean,
): Readonly<Ref<string[]>> {
  const shares = shallowRef<string[]>([])
  watch(
    () => (holds() ? headings.value : null),
    (row) => (shares.value = [...(row?.cells ?? [])].map((cell) => `${(100 * cell.offsetWidth) / row!.offsetWidth}%`)),
    { flush: 'post' },
  )
  return shares
}
