<script setup lang="ts">
import { computed } from 'vue'
import { catalogText } from '@/utils/locales/catalogAdmin'
import { commonText } from '@/utils/locales/common'
import type { ManagedOffer } from '@/utils/model/listings'
import { formatYuan } from '@/utils/money/fen'
import AppButton from '../kit/AppButton.vue'
import DataTable from '../kit/DataTable.vue'
import StatusTag from '../kit/StatusTag.vue'
import type { Column } from '../kit/types'
import { useText } from '../useText'

/** `by` is what tells these offers apart: their suppliers on a product's page, their products on a supplier's. */
const props = defineProps<{ offers: readonly ManagedOffer[]; by: 'supplierName' | 'productName' }>()
defineEmits<{ edit: [offer: ManagedOffer] }>()
const { t } = useText(catalogText)
const { t: common } = useText(commonText)

const columns = computed((): Column<ManagedOffer>[] => [
  { key: 'title', label: props.by === 'supplierName' ? common('supplier') : t('product') },
  { key: 'price', label: common('unitPrice'), money: (offer) => offer.unitPrice },
  { key: 'stock', label: t('stock'), numeric: true, value: (offer) => offer.stock.toLocaleString('en') },
  { key: 'minQty', label: t('minQty'), numeric: true, value: (offer) => offer.minQty.toLocaleString('en') },
  { key: 'days', label: t('deliveryDays'), numeric: true, value: (offer) => offer.deliveryDays },
  { key: 'edit', label: common('edit'), numeric: true },
])

function detailOf({ listing, productName }: ManagedOffer): string {
  const ownName = listing && listing.name !== productName ? t('listedAs', { name: listing.name }) : ''
  return [ownName, listing?.spec, listing?.model, listing?.sku].filter(Boolean).join(' · ')
}
</script>

<template>
  <DataTable :label="t('offers')" :rows="offers" :columns="columns">
    <template #title="{ row }">
      <span class="clamp strong">{{ row[by] }}</span>
      <span v-if="detailOf(row)" class="detail clamp soft small">{{ detailOf(row) }}</span>
      <span class="cluster">
        <StatusTag v-if="!row.active">{{ t('archived') }}</StatusTag>
        <StatusTag v-else-if="row.stock < row.minQty" tone="danger">{{ t('outOfStock') }}</StatusTag>
        <StatusTag v-if="row.proposedPrice" tone="warn">{{
          t('riseWaiting', { price: formatYuan(row.proposedPrice) })
        }}</StatusTag>
      </span>
    </template>
    <template #edit="{ row }">
      <AppButton variant="quiet" small :aria-label="`${common('edit')} ${row[by]}`" @click="$emit('edit', row)">{{
        common('edit')
      }}</AppButton>
    </template>
  </DataTable>
</template>

<style scoped>
.detail {
  font-weight: 400;
}
</style>
