<script setup lang="ts">
import AppButton from '@/components/kit/AppButton.vue'
import NoticeBar from '@/components/kit/NoticeBar.vue'
import { useText } from '@/components/useText'
import { useSubmission } from '@/composables/buying/useSubmission'
import { checkoutText } from '@/utils/locales/checkout'

const { t } = useText(checkoutText)
const submission = useSubmission()
</script>

<template>
  <NoticeBar v-if="submission.unanswered" tone="warn" :title="t('unanswered')">
    <template #action
      ><AppButton small to="/checkout">{{ t('resolve') }}</AppButton></template
    >
  </NoticeBar>
</template>
