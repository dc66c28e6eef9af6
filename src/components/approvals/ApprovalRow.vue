<script setup lang="ts">
import { computed } from 'vue'
import { available } from '@/utils/budget/decideCharge'
import type { BudgetBalance } from '@/utils/callables/orders'
import { approvalText } from '@/utils/locales/approvals'
import type { Order } from '@/utils/model/orders'
import { formatYuan } from '@/utils/money/fen'
import { flagsOf } from '@/utils/orders/transitions'
import AppButton from '../kit/AppButton.vue'
import CheckField from '../kit/CheckField.vue'
import ListRow from '../kit/ListRow.vue'
import MoneyText from '../kit/MoneyText.vue'
import StatusTag from '../kit/StatusTag.vue'
import { goodsSummary } from '../orders/goodsSummary'
import OrderFlags from '../orders/OrderFlags.vue'
import { useText } from '../useText'

const { order, deciderId } = defineProps<{
  order: Order
  budget?: BudgetBalance
  deciderId: string
  disabled: boolean
}>()
const selected = defineModel<boolean>('selected', { required: true })
defineEmits<{ approve: [] }>()
const { t, formatDay, dayOf } = useText(approvalText)
const flagged = computed(() => flagsOf(order).length > 0)
const principal = computed(() => order.route?.deciders.find(({ userId }) => userId === deciderId)?.onBehalfOf)
</script>

<template>
  <ListRow :title="order.buyerName" :subtitle="order.departmentName" :to="`/orders/${order.id}`">
    <template #leading>
      <CheckField v-model="selected" :label="t('select', { number: order.number })" hide-label :disabled="flagged" />
    </template>
    <span class="small clamp">{{ goodsSummary(order.goods, order.lineCount) }}</span>
    <span v-if="order.purpose" class="soft small clamp">“{{ order.purpose }}”</span>
    <span class="soft small">{{ order.number }} · {{ formatDay(dayOf(order.createdAt)) }}</span>
    <span v-if="budget" class="small figure" :class="available(budget) < 0 ? 'text-danger' : 'soft'">
      {{ t('remaining', { amount: formatYuan(available(budget)) }) }}
    </span>
    <span class="cluster">
      <OrderFlags :order="order" />
      <StatusTag v-if="principal" tone="info">{{ t('onBehalfOf', { name: principal.name }) }}</StatusTag>
      <StatusTag v-if="order.route?.step === 'finance'" tone="info">{{ t('financeStep') }}</StatusTag>
    </span>
    <template #trailing>
      <MoneyText :amount="order.total" size="price" />
      <AppButton v-if="flagged" small :to="`/orders/${order.id}`">{{ t('review') }}</AppButton>
      <AppButton v-else variant="primary" small :disabled="disabled" @click="$emit('approve')">{{
        t('approve')
      }}</AppButton>
    </template>
  </ListRow>
</template>
