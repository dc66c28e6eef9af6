<script setup lang="ts">
import { wordingOf, type Product } from '@/utils/model/catalog'
import ProductPlate from '../kit/ProductPlate.vue'
import { useText } from '../useText'

defineProps<{ product: Product }>()
const { locale } = useText()
</script>

<template>
  <span class="product">
    <ProductPlate :src="product.imageUrls[0]" size="small" />
    <span class="grow">
      <span class="clamp">{{ wordingOf(product, 'name', locale) }}</span>
      <span class="detail clamp soft small">
        {{ [product.code, wordingOf(product, 'spec', locale) || product.model].filter(Boolean).join(' · ') }}
      </span>
    </span>
  </span>
</template>

<style scoped>
.product {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
.detail {
  font-weight: 400;
}
</style>
