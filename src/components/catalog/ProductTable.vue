<script setup lang="ts">
import { computed } from 'vue'
import { catalogText } from '@/utils/locales/catalogAdmin'
import { commonText } from '@/utils/locales/common'
import { wordingOf, type Product } from '@/utils/model/catalog'
import DataTable from '../kit/DataTable.vue'
import StatusTag from '../kit/StatusTag.vue'
import type { Column } from '../kit/types'
import { useText } from '../useText'
import ProductCell from './ProductCell.vue'

defineProps<{ products: readonly Product[] }>()
const { t, locale } = useText(catalogText)
const { t: common } = useText(commonText)

const columns = computed((): Column<Product>[] => [
  { key: 'product', label: t('product') },
  { key: 'category', label: t('category'), value: (product) => wordingOf(product, 'category', locale.value) },
  { key: 'type', label: t('type'), value: (product) => common(product.procurementType) },
  { key: 'offers', label: t('inStockFrom'), numeric: true },
  { key: 'price', label: t('lowestPrice'), money: (product) => product.lowestPrice },
])
</script>

<template>
  <DataTable :label="t('products')" :rows="products" :columns="columns" :to="({ id }) => `/catalog/products/${id}`">
    <template #product="{ row }"><ProductCell :product="row" /></template>
    <template #offers="{ row }">
      <template v-if="row.offerCount > 0 || !row.active">{{ row.offerCount }}</template>
      <StatusTag v-else tone="warn">{{ t(row.quotes.length > 0 ? 'outOfStock' : 'noOffers') }}</StatusTag>
    </template>
  </DataTable>
</template>
