<script setup lang="ts" generic="Value">
import RadioOptions from './RadioOptions.vue'
import type { Option } from './types'

defineProps<{ options: readonly Option<Value>[]; label: string }>()
const model = defineModel<Value>({ required: true })
</script>

<template>
  <RadioOptions v-model="model" class="segments" :options="options" :label="label" />
</template>

<style scoped>
.segments {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  max-width: min(30rem, 100%);
  border-radius: var(--radius);
  background: var(--wash);
  box-shadow: inset 0 0 0 1px var(--rule);
}
.segments > :deep(.option) {
  flex: 1 1 auto;
}
</style>
