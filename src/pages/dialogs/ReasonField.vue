<script setup lang="ts">
import TextArea from '@/components/kit/TextArea.vue'
import { useText } from '@/components/useText'
import type { Refusal } from '@/utils/callables/refusal'
import { MAX_COMMENT_CHARACTERS } from '@/utils/limits'
import { commonText } from '@/utils/locales/common'

defineProps<{ refusal: Refusal | undefined; label?: string }>()
const text = defineModel<string>({ required: true })
const { t, explain } = useText(commonText)
</script>

<template>
  <TextArea
    v-model="text"
    :label="label ?? t('reason')"
    :max="MAX_COMMENT_CHARACTERS"
    :rows="2"
    :error="explain(refusal)"
  />
</template>
