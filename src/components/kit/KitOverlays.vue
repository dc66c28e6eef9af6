<script setup lang="ts">
import { commonText } from '@/utils/locales/common'
import { useText } from '../useText'
import AppButton from './AppButton.vue'
import ModalSheet from './ModalSheet.vue'
import { openQuestion as question } from './overlays'
import ToastHost from './ToastHost.vue'

const { t } = useText(commonText)
const answer = (confirmed: boolean): void => question.value?.answer(confirmed)
</script>

<template>
  <ModalSheet v-if="question" role="alertdialog" :title="question.title" @dismiss="answer(false)" @gone="answer(false)">
    <p v-if="question.message" class="user-text">{{ question.message }}</p>
    <template #footer>
      <AppButton @click="answer(false)">{{ question.cancelLabel ?? t('cancel') }}</AppButton>
      <AppButton :variant="question.danger ? 'danger' : 'primary'" @click="answer(true)">
        {{ question.confirmLabel }}
      </AppButton>
    </template>
  </ModalSheet>
  <ToastHost />
</template>
