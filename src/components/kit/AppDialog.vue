<script setup lang="ts">
import { closeOutline } from 'ionicons/icons'
import { commonText } from '@/utils/locales/common'
import { kitText } from '@/utils/locales/kit'
import { useText } from '../useText'
import IconButton from './IconButton.vue'
import ModalSheet from './ModalSheet.vue'
import { askToConfirm } from './overlays'

const props = defineProps<{ title: string; dirty?: boolean; wide?: boolean }>()
const open = defineModel<boolean>('open', { required: true })

const { t } = useText(kitText)
const { t: common } = useText(commonText)

async function dismiss(): Promise<void> {
  const question = { title: t('discardTitle'), confirmLabel: t('discard'), cancelLabel: t('keepEditing'), danger: true }
  if (!props.dirty || (await askToConfirm(question))) open.value = false
}
</script>

<template>
  <ModalSheet v-if="open" :title="title" :wide="wide" @dismiss="dismiss" @gone="open = false">
    <template #corner><IconButton :icon="closeOutline" :label="common('close')" @click="dismiss" /></template>
    <slot />
    <template v-if="$slots.footer" #footer><slot name="footer" /></template>
  </ModalSheet>
</template>
