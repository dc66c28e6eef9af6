<script setup lang="ts">
import { inboxText } from '@/utils/locales/inbox'
import type { Notice } from '@/utils/model/records'
import ListRow from '../kit/ListRow.vue'
import StatusTag from '../kit/StatusTag.vue'
import { useText } from '../useText'

defineProps<{ notice: Notice }>()
defineEmits<{ open: [] }>()

const { t, locale, formatTime } = useText(inboxText)
</script>

<template>
  <ListRow
    :title="notice.title[locale]"
    :subtitle="notice.body[locale]"
    :to="notice.link"
    @click.capture="$emit('open')"
  >
    <template #trailing>
      <span class="small soft figure">{{ formatTime(notice.at).slice(-5) }}</span>
      <StatusTag v-if="!notice.read" tone="warn">{{ t('unread') }}</StatusTag>
    </template>
  </ListRow>
</template>
