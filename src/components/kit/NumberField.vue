<script setup lang="ts">
import { parseCount } from '@/utils/buying/parseCount'
import { kitText } from '@/utils/locales/kit'
import { useText } from '../useText'
import FieldShell from './FieldShell.vue'
import type { FieldProps } from './types'
import { useTypedNumber } from './useTypedNumber'

const props = defineProps<FieldProps & { suffix?: string; hideLabel?: boolean }>()
const model = defineModel<number | null>({ required: true })

const { t } = useText(kitText)
const { text, unreadable, flagged, leave } = useTypedNumber(model, parseCount, String)
</script>

<template>
  <FieldShell v-slot="{ control }" v-bind="props" :error="flagged ? t('unreadableNumber') : error">
    <input
      v-model="text"
      class="figure"
      inputmode="numeric"
      autocomplete="off"
      :data-unreadable="unreadable || undefined"
      v-bind="control"
      @blur="leave"
    />
  </FieldShell>
</template>
