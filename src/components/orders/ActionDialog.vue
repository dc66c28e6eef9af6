<script setup lang="ts">
import { useId } from 'vue'
import AppButton from '../kit/AppButton.vue'
import AppDialog from '../kit/AppDialog.vue'
import AppForm from '../kit/AppForm.vue'

/** A form in a dialog that is open for as long as it is mounted. */
defineProps<{ title: string; submitLabel: string; dirty: boolean; busy: boolean; enabled: boolean; danger?: boolean }>()
defineEmits<{ submit: []; dismiss: [] }>()
const formId = useId()
</script>

<template>
  <AppDialog open :title="title" :dirty="dirty" @update:open="$emit('dismiss')">
    <AppForm :id="formId" @submit="$emit('submit')"><slot /></AppForm>
    <template #footer>
      <AppButton
        :variant="danger ? 'danger' : 'primary'"
        type="submit"
        :form="formId"
        :busy="busy"
        :disabled="!enabled && !busy"
        >{{ submitLabel }}</AppButton
      >
    </template>
  </AppDialog>
</template>
