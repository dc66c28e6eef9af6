<script setup lang="ts">
import FieldShell from './FieldShell.vue'
import type { FieldProps } from './types'

const props = defineProps<FieldProps & { hideLabel?: boolean }>()
const model = defineModel<string>({ required: true })
</script>

<template>
  <FieldShell v-slot="{ control }" v-bind="props">
    <input v-model="model" v-bind="control" />
  </FieldShell>
</template>
