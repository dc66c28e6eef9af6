<script setup lang="ts" generic="Value">
import { chevronDownOutline } from 'ionicons/icons'
import { computed } from 'vue'
import AppIcon from './AppIcon.vue'
import FieldShell from './FieldShell.vue'
import type { FieldProps, Option } from './types'

const props = defineProps<
  FieldProps & { options: readonly Option<Value>[]; placeholder?: string; hideLabel?: boolean }
>()
const model = defineModel<Value>({ required: true })

const unchosen = computed(() => !props.options.some((option) => option.value === model.value))
</script>

<template>
  <FieldShell v-slot="{ control }" :label="label" :error="error" :hint="hint" :hide-label="hideLabel">
    <select v-model="model" :class="{ soft: unchosen }" v-bind="control">
      <option v-if="unchosen" :value="model" disabled>{{ placeholder }}</option>
      <option v-for="option in options" :key="String(option.value)" :value="option.value">{{ option.label }}</option>
    </select>
    <AppIcon class="arrow soft" :icon="chevronDownOutline" />
  </FieldShell>
</template>

<style scoped>
.field .box select.control {
  padding-right: 36px;
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
}
option {
  background: var(--page);
  color: var(--ink);
}
.arrow {
  position: absolute;
  right: 12px;
  font-size: 16px;
  pointer-events: none;
}
</style>
