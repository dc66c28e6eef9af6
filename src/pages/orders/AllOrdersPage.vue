<script setup lang="ts">
import { computed } from 'vue'
import DataTable from '@/components/kit/DataTable.vue'
import LoadMore from '@/components/kit/LoadMore.vue'
import LoadState from '@/components/kit/LoadState.vue'
import PageFrame from '@/components/kit/PageFrame.vue'
import SelectField from '@/components/kit/SelectField.vue'
import StatusTag from '@/components/kit/StatusTag.vue'
import TextField from '@/components/kit/TextField.vue'
import type { Column } from '@/components/kit/types'
import OrderFilterChips from '@/components/orders/OrderFilterChips.vue'
import OrderFlags from '@/components/orders/OrderFlags.vue'
import OrderStatusTag from '@/components/orders/OrderStatusTag.vue'
import { useText } from '@/components/useText'
import { useOrderSearch } from '@/composables/orders/useOrderSearch'
import { commonText } from '@/utils/locales/common'
import { orderListText } from '@/utils/locales/orderList'
import type { Order } from '@/utils/model/orders'

const { t, dayOf } = useText(orderListText)
const { t: common } = useText(commonText)
const {
  items,
  state,
  retry,
  hasMore,
  loadingMore,
  loadMore,
  filter,
  number,
  departmentId,
  departments,
  seesEveryDepartment,
} = useOrderSearch()

const departmentOptions = computed(() => [
  ...(seesEveryDepartment.value ? [{ value: '', label: t('everyDepartment') }] : []),
  ...departments.value.map(({ id, name }) => ({ value: id, label: name })),
])
const columns = computed((): Column<Order>[] => [
  { key: 'number', label: t('orderNumber'), value: (order) => order.number },
  { key: 'date', label: common('date'), value: (order) => dayOf(order.createdAt) },
  { key: 'requester', label: t('requester'), value: (order) => order.buyerName },
  { key: 'department', label: common('department'), value: (order) => order.departmentName },
  { key: 'status', label: common('status') },
  { key: 'total', label: common('total'), money: (order) => order.total },
])
</script>

<template>
  <PageFrame :title="t('allOrders')" width="wide" back="/profile">
    <template #toolbar><OrderFilterChips v-model="filter" /></template>
    <div class="field-grid">
      <SelectField v-model="departmentId" :label="common('department')" :options="departmentOptions" />
      <TextField v-model="number" :label="t('orderNumber')" type="search" placeholder="PO2701-0001" maxlength="40" />
    </div>
    <LoadState :state="state" :empty-title="t('noneMatch')" :empty-text="t('noneMatchHint')" @retry="retry">
      <DataTable :label="t('allOrders')" :rows="items" :columns="columns" :to="(order) => `/orders/${order.id}`">
        <template #status="{ row }">
          <span class="cluster">
            <OrderStatusTag :status="row.status" />
            <OrderFlags :order="row" />
            <StatusTag v-if="row.deletedByBuyer">{{ t('deletedTag') }}</StatusTag>
          </span>
        </template>
      </DataTable>
      <LoadMore :has-more="hasMore" :loading="loadingMore" @more="loadMore" />
    </LoadState>
  </PageFrame>
</template>
