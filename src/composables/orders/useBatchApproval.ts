import { computed, ref, shallowRef, type ComputedRef, type Ref, type WritableComputedRef } from 'vue'
import type { Refusal } from '@/utils/callables/refusal'
import { chunksOf } from '@/utils/data/chunks'
import { MAX_BATCH_APPROVALS } from '@/utils/limits'
import type { Order } from '@/utils/model/orders'
import { flagsOf } from '@/utils/orders/transitions'
import { useAction } from '../data/useAction'

export interface BatchApproval {
  selectable: ComputedRef<Order[]>
  selected: ComputedRef<Order[]>
  allSelected: WritableComputedRef<boolean>
  select: (order: Order, on: boolean) => void
  /** Resolves to how many were approved. The others are in `failures`. */
  approve: (orders: readonly Order[]) => Promise<number>
  failures: Ref<{ number: string; refusal: Refusal }[]>
  busy: Readonly<Ref<boolean>>
  enabled: Readonly<Ref<boolean>>
}

export function useBatchApproval(waiting: Readonly<Ref<Order[]>>): BatchApproval {
  const { run, busy, enabled } = useAction('approveOrders')
  // By id, so that an order which arrives after "select all" is not approved unseen.
  const chosenIds = ref(new Set<string>())
  const failures: BatchApproval['failures'] = shallowRef([])
  const selectable = computed(() => waiting.value.filter((order) => flagsOf(order).length === 0))
  const selected = computed(() => selectable.value.filter((order) => chosenIds.value.has(order.id)))

  function select(order: Order, on: boolean): void {
    if (on) chosenIds.value.add(order.id)
    else chosenIds.value.delete(order.id)
  }

  async function approve(orders: readonly Order[]): Promise<number> {
    failures.value = []
    let approved = 0
    for (const batch of chunksOf(orders, MAX_BATCH_APPROVALS)) {
      const outcome = await run({ orderIds: batch.map((order) => order.id) })
      if (!outcome.ok) break
      for (const order of batch) {
        const result = outcome.value[order.id]!
        if (result.ok) approved += 1
        else failures.value = [...failures.value, { number: order.number, refusal: result.refusal }]
        select(order, false)
      }
    }
    return approved
  }

  const allSelected = computed({
    get: () => selected.value.length > 0 && selected.value.length === selectable.value.length,
    set: (on) => selectable.value.forEach((order) => select(order, on)),
  })
  return { selectable, selected, allSelected, select, approve, failures, busy, enabled }
}
