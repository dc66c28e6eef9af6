<script setup lang="ts">
import { useId } from 'vue'
import AppButton from '@/components/kit/AppButton.vue'
import AppDialog from '@/components/kit/AppDialog.vue'
import AppForm from '@/components/kit/AppForm.vue'
import { useText } from '@/components/useText'
import type { Action } from '@/composables/data/useAction'
import { commonText } from '@/utils/locales/common'

defineProps<{ title: string; dirty: boolean; action: Pick<Action<never>, 'busy' | 'enabled'>; wide?: boolean }>()
defineEmits<{ submit: []; close: [] }>()
const { t } = useText(commonText)
const id = useId()
</script>

<template>
  <AppDialog open :title="title" :dirty="dirty" :wide="wide" @update:open="$emit('close')">
    <AppForm :id="id" @submit="$emit('submit')"><slot /></AppForm>
    <template #footer>
      <slot name="other-action" />
      <AppButton
        type="submit"
        variant="primary"
        :form="id"
        :busy="action.busy.value"
        :disabled="!action.enabled.value && !action.busy.value"
      >
        {{ t('save') }}
      </AppButton>
    </template>
  </AppDialog>
</template>
