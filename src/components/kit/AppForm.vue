<script setup lang="ts">
import { useTemplateRef } from 'vue'
import { focusFirstError } from './focusFirstError'

const emit = defineEmits<{ submit: [] }>()
const form = useTemplateRef<HTMLFormElement>('form')

async function submit(): Promise<void> {
  // An unreadable number reaches its model as null, which an optional field would save as "none".
  const unreadable = form.value?.querySelector<HTMLElement>('[data-unreadable]')
  if (unreadable) {
    unreadable.blur()
    unreadable.focus()
    return
  }
  emit('submit')
  await focusFirstError(form.value)
}
</script>

<template>
  <form ref="form" class="stack" novalidate @submit.prevent="submit"><slot /></form>
</template>
