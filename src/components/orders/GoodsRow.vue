<script setup lang="ts">
import { wordingOf } from '@/utils/model/catalog'
import type { FulfilmentItem, OrderLine } from '@/utils/model/orders'
import { fen, formatYuan } from '@/utils/money/fen'
import ListRow from '../kit/ListRow.vue'
import MoneyText from '../kit/MoneyText.vue'
import ProductPlate from '../kit/ProductPlate.vue'
import { useText } from '../useText'
import ItemProgress from './ItemProgress.vue'
import QuoteEvidence from './QuoteEvidence.vue'

/** A supplier has only the `item`; the enterprise has the `line`, and the item once the order is approved. */
defineProps<{ goods: OrderLine | FulfilmentItem; line?: OrderLine; item?: FulfilmentItem; underReview?: boolean }>()
const { locale } = useText()
</script>

<template>
  <ListRow class="goods" tall :title="wordingOf(goods, 'productName', locale)" :subtitle="line?.supplierName">
    <template v-if="line" #leading><ProductPlate :src="line.imageUrl" /></template>
    <span class="small figure"
      >{{ formatYuan(goods.unitPrice) }} / {{ wordingOf(goods, 'unit', locale) }} × {{ goods.quantity }}</span
    >
    <ItemProgress v-if="item" :item="item" />
    <template #trailing><MoneyText :amount="fen(goods.unitPrice * goods.quantity)" /></template>
    <template v-if="line" #actions><QuoteEvidence class="grow" :line="line" :open="underReview" /></template>
  </ListRow>
</template>

<style scoped>
/* The evidence keeps a line of its own at a desk too, so that every row's figures align. */
.goods > :deep(.actions) {
  flex-basis: 100%;
  margin-block: -8px;
}
</style>
