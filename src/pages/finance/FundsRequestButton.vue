<script setup lang="ts">
import { computed } from 'vue'
import AppButton from '@/components/kit/AppButton.vue'
import NoticeBar from '@/components/kit/NoticeBar.vue'
import { useText } from '@/components/useText'
import { useFundsRequest } from '@/composables/finance/useFundsRequest'
import { fundsText } from '@/utils/locales/funds'
import { formatYuan, type Fen } from '@/utils/money/fen'
import { useAnswerWords } from './useAnswerWords'

const props = defineProps<{ budgetId: string; shortfall: Fen }>()
const { t } = useText(fundsText)
const { latest, ask, busy, enabled } = useFundsRequest(() => props.budgetId)
const alreadyAsked = computed(() => latest.value?.status === 'pending' && latest.value.amount === props.shortfall)
const answerOf = useAnswerWords()
</script>

<template>
  <div class="stack-tight">
    <NoticeBar v-if="latest?.answer" tone="neutral" :title="answerOf(latest.answer)">
      <span class="user-text">{{ latest.answer.comment }}</span>
    </NoticeBar>
    <NoticeBar v-else-if="latest">{{ t('waiting', { amount: formatYuan(latest.amount) }) }}</NoticeBar>
    <AppButton v-if="!alreadyAsked" :busy="busy" :disabled="!enabled && !busy" @click="ask(shortfall)">
      {{ t('ask', { amount: formatYuan(shortfall) }) }}
    </AppButton>
  </div>
</template>
