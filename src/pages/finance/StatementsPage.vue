<script setup lang="ts">
import { computed } from 'vue'
import MatchTag from '@/components/finance/MatchTag.vue'
import AppButton from '@/components/kit/AppButton.vue'
import DateField from '@/components/kit/DateField.vue'
import PageFrame from '@/components/kit/PageFrame.vue'
import type { Column } from '@/components/kit/types'
import { useText } from '@/components/useText'
import { useQueryParam } from '@/composables/navigation/useQueryParam'
import { payable } from '@/utils/budget/invoiceMatch'
import type { QuerySpec } from '@/utils/data/query'
import { commonText } from '@/utils/locales/common'
import { statementText } from '@/utils/locales/statements'
import type { Statement } from '@/utils/model/budget'
import ExportButton from './ExportButton.vue'
import PagedTable from './PagedTable.vue'

const { t } = useText(statementText)
const { t: common } = useText(commonText)
const month = useQueryParam('month', '')
const query = computed((): QuerySpec => ({
  collection: 'statements',
  where: month.value
    ? [
        ['month', '<=', month.value],
        ['month', '>=', month.value],
      ]
    : [],
  orderBy: [
    ['month', 'desc'],
    ['supplierName', 'asc'],
  ],
}))
const columns = computed((): Column<Statement>[] => [
  { key: 'supplier', label: common('supplier'), value: (statement) => statement.supplierName },
  { key: 'month', label: t('month'), value: (statement) => statement.month },
  { key: 'match', label: t('match') },
  { key: 'received', label: t('received'), money: (statement) => statement.received },
  { key: 'returned', label: t('returned'), money: (statement) => statement.returned },
  { key: 'payable', label: t('payable'), money: payable },
  { key: 'invoiced', label: t('invoiced'), money: (statement) => statement.invoiced },
])
</script>

<template>
  <PageFrame :title="t('title')" back="/finance" width="wide">
    <template #actions><ExportButton sheet="statements" :query="query" :about="month || undefined" /></template>
    <div class="cluster filter">
      <DateField v-model="month" type="month" max="9999-12" placeholder="2027-01" :label="t('month')" />
      <AppButton v-if="month" variant="quiet" @click="month = ''">{{ t('allMonths') }}</AppButton>
    </div>
    <PagedTable
      :label="t('title')"
      :query="query"
      :columns="columns"
      :to="(statement) => `/finance/statements/${statement.id}`"
      :empty-title="t('emptyTitle')"
      :empty-text="t('emptyText')"
    >
      <template #match="{ row }"><MatchTag :statement="row" /></template>
    </PagedTable>
  </PageFrame>
</template>

<style scoped>
.filter {
  align-items: end;
}
</style>
