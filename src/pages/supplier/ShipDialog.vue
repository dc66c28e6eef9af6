<script setup lang="ts">
import { showToast } from '@/components/kit/overlays'
import TextField from '@/components/kit/TextField.vue'
import ActionDialog from '@/components/kit/ActionDialog.vue'
import QuantityPicker from '@/components/orders/QuantityPicker.vue'
import { useText } from '@/components/useText'
import { useAction } from '@/composables/data/useAction'
import { useForm } from '@/composables/data/useForm'
import { useLineQuantities } from '@/composables/orders/useLineQuantities'
import { ordersCallables } from '@/utils/callables/orders'
import { supplierText } from '@/utils/locales/supplier'
import type { Fulfilment } from '@/utils/model/orders'
import { formatYuan } from '@/utils/money/fen'
import { unshippedQuantity } from '@/utils/orders/fulfilment'

const props = defineProps<{ part: Fulfilment }>()
const emit = defineEmits<{ done: [] }>()
const { t, explain } = useText(supplierText)
const { orderId, supplierId, shipments } = props.part
const action = useAction('shipOrder')
const { items, quantities, lines, amount, valid, changed } = useLineQuantities([props.part], unshippedQuantity)
const form = useForm(
  ordersCallables.shipOrder.input,
  () => ({ carrier: shipments.at(-1)?.carrier ?? '', trackingNumber: '' }),
  {
    toInput: (values) => ({ ...values, orderId, supplierId, lines: lines.value }),
  },
)

async function ship(): Promise<void> {
  if (!(await form.submit(action)).ok) return
  showToast(t('shipped'))
  emit('done')
}
</script>

<template>
  <ActionDialog
    :title="t('ship')"
    :submit-label="t('shipFor', { amount: formatYuan(amount) })"
    :dirty="changed || form.dirty"
    :action="action"
    :disabled="!valid"
    @submit="ship"
    @dismiss="emit('done')"
  >
    <div class="field-grid">
      <TextField
        v-model="form.values.carrier"
        :label="t('carrier')"
        :hint="t('carrierHint')"
        :error="explain(form.errors.carrier)"
      />
      <TextField
        v-model="form.values.trackingNumber"
        :label="t('trackingNumber')"
        autocapitalize="characters"
        autocomplete="off"
        :error="explain(form.errors.trackingNumber)"
      />
    </div>
    <p class="soft small">{{ t('shipHint') }}</p>
    <QuantityPicker v-model="quantities" :items="items" :max-of="unshippedQuantity" />
  </ActionDialog>
</template>
