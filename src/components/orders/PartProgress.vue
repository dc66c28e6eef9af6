<script setup lang="ts">
import { orderText } from '@/utils/locales/orders'
import type { Fulfilment } from '@/utils/model/orders'
import { openQuantity } from '@/utils/orders/fulfilment'
import { useText } from '../useText'

defineProps<{ part: Fulfilment }>()
const { t, formatDay, dayOf } = useText(orderText)
</script>

<template>
  <span v-if="part.promisedBy && part.items.some(openQuantity)" class="small">{{
    t('promisedBy', { day: formatDay(part.promisedBy) })
  }}</span>
  <span v-for="(shipment, index) in part.shipments" :key="index" class="soft small">
    {{ formatDay(dayOf(shipment.at)) }} · {{ shipment.carrier }}
    <span class="tracking">{{ shipment.trackingNumber }}</span>
  </span>
  <span v-if="part.declineReason" class="small text-danger">{{
    t('declinedBecause', { reason: part.declineReason })
  }}</span>
</template>

<style scoped>
.tracking {
  user-select: all;
}
</style>
