<script setup lang="ts">
import CheckField from './CheckField.vue'
import type { FieldProps } from './types'

const props = defineProps<FieldProps>()
const model = defineModel<boolean>({ required: true })
</script>

<template>
  <CheckField v-model="model" v-bind="props" as-switch />
</template>
