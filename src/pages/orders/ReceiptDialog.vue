<script setup lang="ts">
import { showToast } from '@/components/kit/overlays'
import ActionDialog from '@/components/kit/ActionDialog.vue'
import QuantityPicker from '@/components/orders/QuantityPicker.vue'
import { useText } from '@/components/useText'
import { useAction } from '@/composables/data/useAction'
import { useLineQuantities } from '@/composables/orders/useLineQuantities'
import { orderText } from '@/utils/locales/orders'
import type { Fulfilment } from '@/utils/model/orders'
import { formatYuan } from '@/utils/money/fen'
import { inTransitQuantity } from '@/utils/orders/fulfilment'

const props = defineProps<{ orderId: string; parts: readonly Fulfilment[] }>()
const emit = defineEmits<{ done: [] }>()
const { t } = useText(orderText)
const action = useAction('confirmReceipt')
const { items, quantities, lines, amount, valid, changed } = useLineQuantities(props.parts, inTransitQuantity)

async function receive(): Promise<void> {
  if (!(await action.run({ orderId: props.orderId, lines: lines.value })).ok) return
  showToast(t('wasReceived'))
  emit('done')
}
</script>

<template>
  <ActionDialog
    :title="t('receive')"
    :submit-label="t('receiveFor', { amount: formatYuan(amount) })"
    :dirty="changed"
    :action="action"
    :disabled="!valid"
    @submit="receive"
    @dismiss="emit('done')"
  >
    <p class="soft small">{{ t('receiveHint') }}</p>
    <QuantityPicker v-model="quantities" :items="items" :max-of="inTransitQuantity" />
  </ActionDialog>
</template>
