import { computed, ref, type ComputedRef, type Ref } from 'vue'
import type { Fulfilment, FulfilmentItem, LineQuantity } from '@/utils/model/orders'
import type { Fen } from '@/utils/money/fen'
import { valueOf } from '@/utils/orders/fulfilment'

export interface LineQuantities {
  items: FulfilmentItem[]
  quantities: Ref<Record<string, number>>
  lines: ComputedRef<LineQuantity[]>
  amount: ComputedRef<Fen>
  valid: ComputedRef<boolean>
  changed: ComputedRef<boolean>
}

/**
 * How much of each line to ship or receive, starting from all that is possible. The lines are those of this moment,
 * so a shipment that is recorded while the form is open is not received unseen.
 */
export function useLineQuantities(
  parts: readonly Fulfilment[],
  maxOf: (item: FulfilmentItem) => number,
): LineQuantities {
  const items = parts.flatMap((part) => part.items).filter(maxOf)
  const quantities = ref(Object.fromEntries(items.map((item) => [item.lineId, maxOf(item)])))
  const chosenOf = (item: FulfilmentItem): number => quantities.value[item.lineId] ?? 0
  const lines = computed(() =>
    items.filter(chosenOf).map((item) => ({ lineId: item.lineId, quantity: chosenOf(item) })),
  )
  return {
    items,
    quantities,
    lines,
    amount: computed(() => valueOf(parts, (item) => Math.min(chosenOf(item), maxOf(item)))),
    valid: computed(() => lines.value.length > 0 && items.every((item) => chosenOf(item) <= maxOf(item))),
    changed: computed(() => items.some((item) => chosenOf(item) !== maxOf(item))),
  }
}
