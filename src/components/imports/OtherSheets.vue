<script setup lang="ts">
import { computed } from 'vue'
import { importText } from '@/utils/locales/imports'
import { otherSheetsNote, type OtherSheet } from '@/utils/tables/otherSheets'
import AppButton from '../kit/AppButton.vue'
import NoticeBar from '../kit/NoticeBar.vue'
import { useText } from '../useText'

const props = defineProps<{ sheetName: string; others: OtherSheet[]; choosable: boolean }>()
defineEmits<{ choose: [name: string] }>()
const { t, locale } = useText(importText)

const note = computed(() => otherSheetsNote(props.sheetName, props.others))
const withData = computed(() => props.others.filter(({ dataRows }) => dataRows > 0))
</script>

<template>
  <NoticeBar v-if="note" :tone="withData.length > 0 ? 'warn' : 'info'">
    {{ note[locale] }}
    <template v-if="choosable && withData.length > 0" #action>
      <AppButton v-for="{ name } in withData" :key="name" small @click="$emit('choose', name)">
        {{ t('readSheet', { name }) }}
      </AppButton>
    </template>
  </NoticeBar>
</template>
