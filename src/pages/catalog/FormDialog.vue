<script setup lang="ts">
import ActionDialog from '@/components/orders/ActionDialog.vue'
import { useText } from '@/components/useText'
import type { Action } from '@/composables/data/useAction'
import { commonText } from '@/utils/locales/common'

defineProps<{ title: string; dirty: boolean; action: Pick<Action<never>, 'busy' | 'enabled'> }>()
defineEmits<{ submit: []; close: [] }>()
const { t } = useText(commonText)
</script>

<template>
  <ActionDialog
    :title="title"
    :dirty="dirty"
    :submit-label="t('save')"
    :busy="action.busy.value"
    :enabled="action.enabled.value"
    @submit="$emit('submit')"
    @dismiss="$emit('close')"
  >
    <slot />
  </ActionDialog>
</template>
