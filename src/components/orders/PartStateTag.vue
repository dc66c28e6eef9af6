<script setup lang="ts">
import { orderText } from '@/utils/locales/orders'
import type { FulfilmentState } from '@/utils/model/orders'
import StatusTag from '../kit/StatusTag.vue'
import type { Tone } from '../kit/types'
import { useText } from '../useText'

defineProps<{ state: FulfilmentState }>()
const { t } = useText(orderText)

const TONES: Partial<Record<FulfilmentState, Tone>> = {
  to_accept: 'warn',
  to_ship: 'warn',
  in_transit: 'info',
  delivered: 'good',
  declined: 'danger',
}
</script>

<template>
  <StatusTag :tone="TONES[state]">{{ t(state) }}</StatusTag>
</template>
