import { computed } from 'vue'
import { useAction, type Action } from '../data/useAction'

/** `run` saves the supplier, and then carries the change to all of its offers. */
export interface SupplierChanges extends Action<'saveSupplier'> {
  finish: (supplierId: string) => Promise<void>
}

export function useSupplierChange(): SupplierChanges {
  const save = useAction('saveSupplier')
  const step = useAction('continueSupplierChange')

  async function finish(supplierId: string): Promise<void> {
    const outcome = await step.run({ supplierId })
    if (outcome.ok && !outcome.value.finished) await finish(supplierId)
  }

  return {
    async run(input, options) {
      const outcome = await save.run(input, options)
      if (outcome.ok && !outcome.value.finished) await finish(outcome.value.supplierId)
      return outcome
    },
    finish,
    refusal: save.refusal,
    busy: computed(() => save.busy.value || step.busy.value),
    enabled: computed(() => save.enabled.value && step.enabled.value),
  }
}
