<script setup lang="ts">
import type { Day } from '@/utils/time/calendar'
import FieldShell from './FieldShell.vue'
import type { FieldProps } from './types'

const props = defineProps<FieldProps>()
const model = defineModel<Day>({ required: true })
</script>

<template>
  <FieldShell v-slot="{ control }" v-bind="props">
    <input v-model="model" type="date" max="9999-12-31" class="figure" v-bind="control" />
  </FieldShell>
</template>

<style scoped>
input {
  appearance: none;
}
input::-webkit-date-and-time-value {
  text-align: start;
}
</style>
