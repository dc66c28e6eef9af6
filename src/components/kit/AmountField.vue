<script setup lang="ts">
import { kitText } from '@/utils/locales/kit'
import { plainYuan, type Fen } from '@/utils/money/fen'
import { parseYuan } from '@/utils/money/parseYuan'
import { useText } from '../useText'
import FieldShell from './FieldShell.vue'
import type { FieldProps } from './types'
import { useTypedNumber } from './useTypedNumber'

const props = defineProps<FieldProps & { hideLabel?: boolean }>()
const model = defineModel<Fen | null>({ required: true })

function readAmount(typed: string): Fen | null {
  const parsed = parseYuan(typed)
  return parsed.ok ? parsed.value : null
}

const { t } = useText(kitText)
const { text, unreadable, flagged, leave } = useTypedNumber(model, readAmount, plainYuan)
</script>

<template>
  <FieldShell v-slot="{ control }" v-bind="props" prefix="¥" :error="flagged ? t('unreadableAmount') : error">
    <input
      v-model="text"
      class="figure"
      inputmode="decimal"
      autocomplete="off"
      :data-unreadable="unreadable || undefined"
      v-bind="control"
      @blur="leave"
    />
  </FieldShell>
</template>
