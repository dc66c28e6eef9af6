<script setup lang="ts">
import { orderText } from '@/utils/locales/orders'
import { wordingOf } from '@/utils/model/catalog'
import type { FulfilmentItem } from '@/utils/model/orders'
import ListRow from '../kit/ListRow.vue'
import QuantityStepper from '../kit/QuantityStepper.vue'
import RowList from '../kit/RowList.vue'
import { useText } from '../useText'

const { maxOf } = defineProps<{ items: readonly FulfilmentItem[]; maxOf: (item: FulfilmentItem) => number }>()
/** By line id. */
const quantities = defineModel<Record<string, number>>({ required: true })
const { t, locale } = useText(orderText)
const limitOf = (item: FulfilmentItem): string =>
  t('upTo', { count: maxOf(item), unit: wordingOf(item, 'unit', locale.value) })
</script>

<template>
  <RowList>
    <ListRow
      v-for="item in items"
      :key="item.lineId"
      :title="wordingOf(item, 'productName', locale)"
      :subtitle="limitOf(item)"
    >
      <template #trailing>
        <QuantityStepper
          :model-value="quantities[item.lineId] ?? 0"
          :label="wordingOf(item, 'productName', locale)"
          :min="0"
          :max="maxOf(item)"
          :error="(quantities[item.lineId] ?? 0) > maxOf(item) ? limitOf(item) : ''"
          @update:model-value="quantities = { ...quantities, [item.lineId]: $event }"
        />
      </template>
    </ListRow>
  </RowList>
</template>
