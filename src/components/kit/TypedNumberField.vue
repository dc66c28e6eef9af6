<script setup lang="ts" generic="Value extends number">
import FieldShell from './FieldShell.vue'
import type { FieldProps } from './types'
import { useTypedNumber } from './useTypedNumber'

/** What AmountField and NumberField share. Their other attributes, such as `inputmode`, reach the input. */
const props = defineProps<
  FieldProps & { read: (typed: string) => Value | null; write: (value: Value) => string; unreadableError: string }
>()
const model = defineModel<Value | null>({ required: true })
const { text, unreadable, flagged, leave } = useTypedNumber(model, props.read, props.write)
</script>

<template>
  <FieldShell v-slot="{ control }" :label="label" :hint="hint" :error="flagged ? unreadableError : error">
    <input
      v-model="text"
      class="figure"
      autocomplete="off"
      :data-unreadable="unreadable || undefined"
      v-bind="control"
      @blur="leave"
    />
  </FieldShell>
</template>
