<script setup lang="ts">
import type { Refusal } from '@/utils/callables/refusal'
import { catalogText } from '@/utils/locales/catalogAdmin'
import { commonText } from '@/utils/locales/common'
import type { Fen } from '@/utils/money/fen'
import AmountField from '../kit/AmountField.vue'
import NumberField from '../kit/NumberField.vue'
import { useText } from '../useText'

defineProps<{ errors: Partial<Record<string, Refusal>> }>()
const unitPrice = defineModel<Fen | null>('unitPrice', { required: true })
const stock = defineModel<number | null>('stock', { required: true })
const minQty = defineModel<number | null>('minQty', { required: true })
const deliveryDays = defineModel<number | null>('deliveryDays', { required: true })
const { t, explain } = useText(catalogText)
const { t: common } = useText(commonText)
</script>

<template>
  <div class="field-grid short-fields">
    <AmountField
      v-model="unitPrice"
      :label="common('unitPrice')"
      :hint="t('priceHint')"
      :error="explain(errors.unitPrice)"
    />
    <NumberField v-model="stock" :label="t('stock')" :error="explain(errors.stock)" />
    <NumberField v-model="minQty" :label="t('minQty')" :error="explain(errors.minQty)" />
    <NumberField v-model="deliveryDays" :label="t('deliveryDays')" :error="explain(errors.deliveryDays)" />
  </div>
</template>
