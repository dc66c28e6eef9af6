<script setup lang="ts">
import { computed } from 'vue'
import MoneyText from '@/components/kit/MoneyText.vue'
import SelectField from '@/components/kit/SelectField.vue'
import QuantityPicker from '@/components/orders/QuantityPicker.vue'
import { useText } from '@/components/useText'
import { useForm } from '@/composables/data/useForm'
import { returnableQuantity } from '@/utils/budget/returnRules'
import { financeCallables } from '@/utils/callables/finance'
import { commonText } from '@/utils/locales/common'
import { returnText } from '@/utils/locales/returns'
import type { GoodsReturn } from '@/utils/model/finance'
import type { Fulfilment, FulfilmentItem } from '@/utils/model/orders'
import { sumFen } from '@/utils/money/fen'
import CallableDialog from '../dialogs/CallableDialog.vue'
import ReasonField from '../dialogs/ReasonField.vue'

const props = defineProps<{ parts: readonly Fulfilment[]; returns: readonly GoodsReturn[] }>()
const { t, explain } = useText(returnText)
const { t: common } = useText(commonText)

// As they stood on opening: the new return arrives by listener a moment before the dialog closes.
const { parts, returns } = props
const { orderId, supplierId } = parts[0]!
const maxOf = (item: FulfilmentItem): number => returnableQuantity(item, returns)
const itemsOf = (id: string): FulfilmentItem[] => parts.find((part) => part.supplierId === id)!.items.filter(maxOf)

const form = useForm(
  financeCallables.requestReturn.input,
  () => ({ supplierId, lines: {} as Record<string, number>, reason: '' }),
  {
    toInput(values) {
      const lines = itemsOf(values.supplierId).map(({ lineId }) => ({ lineId, quantity: values.lines[lineId] ?? 0 }))
      return { ...values, orderId, lines: lines.filter(({ quantity }) => quantity > 0) }
    },
  },
)
const suppliers = parts.map((part) => ({ value: part.supplierId, label: part.supplierName }))
const items = computed(() => itemsOf(form.values.supplierId))
const refund = computed(() =>
  sumFen(items.value, (item) => Math.min(maxOf(item), form.values.lines[item.lineId] ?? 0) * item.unitPrice),
)
const linesError = computed(() => {
  const [, refusal] = Object.entries(form.errors).find(([field]) => field.startsWith('lines')) ?? []
  return refusal?.reason === 'no_lines' ? t('chooseGoods') : explain(refusal)
})
</script>

<template>
  <CallableDialog
    callable="requestReturn"
    :form="form"
    :title="t('ask')"
    :submit-label="t('send')"
    :done-message="t('sent')"
  >
    <SelectField
      v-if="suppliers.length > 1"
      v-model="form.values.supplierId"
      :label="common('supplier')"
      :options="suppliers"
    />
    <QuantityPicker v-model="form.values.lines" :items="items" :max-of="maxOf" />
    <p v-if="linesError" class="text-danger small" role="alert">{{ linesError }}</p>
    <p class="spread strong">{{ t('refund') }} <MoneyText :amount="refund" /></p>
    <ReasonField v-model="form.values.reason" :label="t('why')" :refusal="form.errors.reason" />
  </CallableDialog>
</template>
