<script setup lang="ts">
import { RouterLink } from 'vue-router'
import { wordingOf } from '@/utils/model/catalog'
import type { Order } from '@/utils/model/orders'
import ProductPlate from '../kit/ProductPlate.vue'
import OrderStatusTag from '../orders/OrderStatusTag.vue'
import { useText } from '../useText'

defineProps<{ order: Order }>()

const { locale } = useText()
</script>

<template>
  <RouterLink class="linked pressable" :to="`/orders/${order.id}`">
    <ProductPlate size="small" :src="order.goods[0]?.imageUrl" />
    <span class="words">
      <span class="line strong figure">{{ order.number }}</span>
      <span class="line soft small">{{
        order.goods.map((goods) => wordingOf(goods, 'productName', locale)).join(' · ')
      }}</span>
    </span>
    <OrderStatusTag :status="order.status" />
  </RouterLink>
</template>

<style scoped>
.linked {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  color: var(--ink);
  text-decoration: none;
}
.words {
  flex: 1 1 6rem;
  min-width: 0;
}
.line {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
</style>
