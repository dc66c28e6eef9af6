<script setup lang="ts">
import { computed } from 'vue'
import { invoiceMatch } from '@/utils/budget/invoiceMatch'
import { statementText } from '@/utils/locales/statements'
import type { Statement } from '@/utils/model/budget'
import { formatYuan } from '@/utils/money/fen'
import StatusTag from '../kit/StatusTag.vue'
import { useText } from '../useText'

const TONES = { matched: 'good', awaiting: 'neutral', under: 'warn', over: 'danger' } as const

const props = defineProps<{ statement: Statement }>()
const { t } = useText(statementText)
const match = computed(() => invoiceMatch(props.statement))
</script>

<template>
  <StatusTag :tone="TONES[match.status]">{{ t(match.status, { difference: formatYuan(match.difference) }) }}</StatusTag>
</template>
