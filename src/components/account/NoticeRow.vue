<script setup lang="ts">
import { inboxText } from '@/utils/locales/inbox'
import type { Notice } from '@/utils/model/records'
import ListRow from '../kit/ListRow.vue'
import { useText } from '../useText'

defineProps<{ notice: Notice }>()
defineEmits<{ open: [] }>()

const { t, locale, formatTime } = useText(inboxText)
</script>

<template>
  <ListRow
    :class="{ unread: !notice.read }"
    tall
    :title="notice.title[locale]"
    :subtitle="notice.body[locale]"
    :to="notice.link"
    @click.capture="$emit('open')"
  >
    <template #trailing>
      <span class="small soft figure">{{ formatTime(notice.at).slice(-5) }}</span>
      <span v-if="!notice.read" class="dot" role="img" :aria-label="t('unread')" />
    </template>
  </ListRow>
</template>

<style scoped>
.unread :deep(.title) {
  font-weight: 700;
}
.dot {
  width: 10px;
  height: 10px;
  margin-top: 4px;
  border-radius: 50%;
  background: var(--brass);
}
</style>
