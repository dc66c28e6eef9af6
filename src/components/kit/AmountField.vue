<script setup lang="ts">
import { kitText } from '@/utils/locales/kit'
import { plainYuan, type Fen } from '@/utils/money/fen'
import { parseYuan } from '@/utils/money/parseYuan'
import { useText } from '../useText'
import TypedNumberField from './TypedNumberField.vue'
import type { FieldProps } from './types'

const props = defineProps<FieldProps & { hideLabel?: boolean }>()
const model = defineModel<Fen | null>({ required: true })

function readAmount(typed: string): Fen | null {
  const parsed = parseYuan(typed)
  return parsed.ok ? parsed.value : null
}

const { t } = useText(kitText)
</script>

<template>
  <TypedNumberField
    v-model="model"
    v-bind="props"
    prefix="¥"
    inputmode="decimal"
    :read="readAmount"
    :write="plainYuan"
    :unreadable-error="t('unreadableAmount')"
  />
</template>
