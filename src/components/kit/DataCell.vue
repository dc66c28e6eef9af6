<script setup lang="ts" generic="Row">
import { computed } from 'vue'
import MoneyText from './MoneyText.vue'
import type { Column } from './types'

const props = defineProps<{ row: Row; column: Column<Row> }>()
const amount = computed(() => props.column.money?.(props.row) ?? null)
</script>

<template>
  <MoneyText v-if="amount !== null" :amount="amount" />
  <template v-else>{{ column.value?.(row) }}</template>
</template>
