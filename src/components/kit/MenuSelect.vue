<script setup lang="ts" generic="Value">
import { chevronDownOutline } from 'ionicons/icons'
import AppIcon from './AppIcon.vue'
import type { Option } from './types'

defineProps<{ label: string; options: readonly Option<Value>[] }>()
const model = defineModel<Value>({ required: true })
</script>

<template>
  <label class="menu pressable">
    <select v-model="model" class="covering-input" :aria-label="label">
      <option v-for="option in options" :key="String(option.value)" :value="option.value">{{ option.label }}</option>
    </select>
    <span aria-hidden="true">{{ options.find((option) => option.value === model)?.label }}</span>
    <AppIcon class="arrow" :icon="chevronDownOutline" />
  </label>
</template>

<style scoped>
.menu {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  min-height: var(--tap);
  padding-inline: 8px;
  border-radius: var(--radius);
  color: var(--pine);
  font-size: 0.875rem;
  font-weight: 600;
}
select {
  background: var(--page);
  color: var(--ink);
  font-size: 1rem;
}
.arrow {
  font-size: 1em;
  pointer-events: none;
}
</style>
