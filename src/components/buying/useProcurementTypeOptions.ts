import { computed, type ComputedRef } from 'vue'
import { commonText } from '@/utils/locales/common'
import { PROCUREMENT_TYPES, type ProcurementType } from '@/utils/model/catalog'
import type { Option } from '../kit/types'
import { useText } from '../useText'

export function useProcurementTypeOptions(): ComputedRef<Option<ProcurementType>[]> {
  const { t } = useText(commonText)
  return computed(() => PROCUREMENT_TYPES.map((value) => ({ value, label: t(value) })))
}
