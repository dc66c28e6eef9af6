import { defineStore } from 'pinia'
import { computed, ref } from 'vue'
import { readPreference, writePreference } from '@/services/preferences'
import { PROCUREMENT_TYPES, type ProcurementType } from '@/utils/model/catalog'

const PREFERENCE = 'procurementType'

/** The type switch, shared by every list and remembered on the device. */
export const useProcurementType = defineStore('procurementType', () => {
  const chosen = ref<ProcurementType | null>(null)
  void readPreference<ProcurementType>(PREFERENCE).then((stored) => {
    chosen.value ??= PROCUREMENT_TYPES.find((type) => type === stored) ?? null
  })

  const current = computed({
    get: () => chosen.value ?? 'open_market',
    set(type: ProcurementType) {
      chosen.value = type
      void writePreference(PREFERENCE, type)
    },
  })
  return { current }
})
