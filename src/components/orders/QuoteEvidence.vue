<script setup lang="ts">
import { checkmarkOutline } from 'ionicons/icons'
import { orderText } from '@/utils/locales/orders'
import type { OrderLine } from '@/utils/model/orders'
import { formatYuan } from '@/utils/money/fen'
import { passesOverLowest } from '@/utils/orders/snapshotLines'
import AppIcon from '../kit/AppIcon.vue'
import { useText } from '../useText'

defineProps<{ line: OrderLine }>()
const { t } = useText(orderText)
</script>

<template>
  <div class="evidence small">
    <p v-if="passesOverLowest(line)" class="text-warn strong">
      {{ t('passedOver', { reason: t(line.passOverReason ? `reason_${line.passOverReason}` : 'noReason') }) }}
    </p>
    <ul v-if="line.comparedOffers.length > 1" :aria-label="t('compared')">
      <li
        v-for="offer in line.comparedOffers"
        :key="offer.offerId"
        :class="offer.offerId === line.offerId ? 'strong' : 'soft'"
      >
        <span class="grow">
          {{ offer.supplierName }}
          <template v-if="offer.offerId === line.offerId">
            <AppIcon class="text-good" :icon="checkmarkOutline" /><span class="visually-hidden">{{ t('chosen') }}</span>
          </template>
        </span>
        <span class="figure">{{ t('days', { count: offer.deliveryDays }) }}</span>
        <span class="figure price">{{ formatYuan(offer.unitPrice) }}</span>
      </li>
    </ul>
    <p v-else class="soft">{{ t('onlyOne') }}</p>
  </div>
</template>

<style scoped>
.evidence {
  margin-top: 4px;
  padding-left: 10px;
  border-left: 2px solid var(--rule);
}
li {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
}
.price {
  min-width: 4.5em;
  text-align: end;
}
</style>
