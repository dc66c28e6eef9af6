<script setup lang="ts">
import { commonText } from '@/utils/locales/common'
import { orderText } from '@/utils/locales/orders'
import type { Order } from '@/utils/model/orders'
import { fen, formatYuan } from '@/utils/money/fen'
import FactList from '../kit/FactList.vue'
import PageSection from '../kit/PageSection.vue'
import { useText } from '../useText'
import DeliveryFacts from './DeliveryFacts.vue'

defineProps<{ order: Order }>()
const { t } = useText(orderText)
const { t: common } = useText(commonText)
</script>

<template>
  <PageSection :title="t('details')">
    <DeliveryFacts
      :of="order"
      :more="[
        { label: common('department'), value: order.departmentName },
        { label: t('type'), value: common(order.procurementType) },
        { label: t('purpose'), value: order.purpose },
      ]"
    />
  </PageSection>
  <PageSection :title="t('charge')">
    <FactList
      :facts="[
        { label: common('budget'), value: order.budgetName },
        { label: common('committed'), value: formatYuan(order.openAmount) },
        { label: common('spent'), value: formatYuan(order.spentAmount) },
        { label: t('released'), value: formatYuan(fen(order.total - order.openAmount - order.spentAmount)) },
      ]"
    />
  </PageSection>
</template>
