<script setup lang="ts" generic="Value">
import { useId } from 'vue'
import CountBadge from './CountBadge.vue'
import type { Option } from './types'

defineProps<{ options: readonly Option<Value>[]; label: string }>()
const model = defineModel<Value>({ required: true })
const name = useId()
</script>

<template>
  <div role="radiogroup" :aria-label="label">
    <label
      v-for="option in options"
      :key="String(option.value)"
      class="option pressable"
      :class="{ chosen: option.value === model }"
    >
      <input v-model="model" class="covering-input" type="radio" :name="name" :value="option.value" />
      {{ option.label }}
      <CountBadge :count="option.count ?? 0" />
    </label>
  </div>
</template>

<style scoped>
.option {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: var(--tap);
  min-height: var(--tap);
  padding: 4px 12px;
  border-radius: var(--radius);
  font-size: 0.875rem;
  font-weight: 500;
  line-height: 1.2;
  text-align: center;
}
.chosen {
  background-color: var(--pine);
  color: var(--on-pine);
}
</style>
