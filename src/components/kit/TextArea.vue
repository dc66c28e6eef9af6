<script setup lang="ts">
import { computed } from 'vue'
import FieldShell from './FieldShell.vue'
import type { FieldProps } from './types'

const props = defineProps<FieldProps & { max?: number; hideLabel?: boolean }>()
const model = defineModel<string>({ required: true })

const graphemes = new Intl.Segmenter()
const counter = computed(() => props.max && `${[...graphemes.segment(model.value.trim())].length}/${props.max}`)
</script>

<template>
  <FieldShell
    v-slot="{ control }"
    :label="label"
    :error="error"
    :hint="hint"
    :hide-label="hideLabel"
    :counter="counter || undefined"
  >
    <textarea v-model="model" rows="3" v-bind="control" />
  </FieldShell>
</template>

<style scoped>
.field .box textarea.control {
  padding-block: 10px;
  resize: vertical;
}
</style>
