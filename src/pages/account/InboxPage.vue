<script setup lang="ts">
import { notificationsOutline } from 'ionicons/icons'
import { computed } from 'vue'
import NoticeRow from '@/components/account/NoticeRow.vue'
import AppButton from '@/components/kit/AppButton.vue'
import LoadMore from '@/components/kit/LoadMore.vue'
import LoadState from '@/components/kit/LoadState.vue'
import NoticeBar from '@/components/kit/NoticeBar.vue'
import PageFrame from '@/components/kit/PageFrame.vue'
import PageSection from '@/components/kit/PageSection.vue'
import RowList from '@/components/kit/RowList.vue'
import { useText } from '@/components/useText'
import { useInbox } from '@/composables/account/useInbox'
import { usePush } from '@/composables/account/usePush'
import { useNavigation } from '@/composables/navigation/useNavigation'
import { useSession } from '@/composables/session/useSession'
import { inboxText } from '@/utils/locales/inbox'
import type { Notice } from '@/utils/model/records'
import type { Day } from '@/utils/time/calendar'

const { t, dayOf, formatDay } = useText(inboxText)
const session = useSession()
const navigation = useNavigation()
const push = usePush()
const { items, state, retry, hasMore, loadingMore, loadMore, markRead, markAllRead } = useInbox()

const days = computed(() => {
  const byDay = new Map<Day, Notice[]>()
  for (const notice of items.value) byDay.set(dayOf(notice.at), [...(byDay.get(dayOf(notice.at)) ?? []), notice])
  return byDay
})
</script>

<template>
  <PageFrame :title="t('inbox')">
    <template #actions>
      <AppButton v-if="navigation.badgeOf('/inbox') > 0" variant="quiet" small @click="markAllRead">
        {{ t('markAllRead') }}
      </AppButton>
    </template>
    <NoticeBar v-if="push.permission === 'prompt'">
      {{ t('pushOffer') }}
      <template #action>
        <AppButton small @click="push.start({ ask: true })">{{ t('pushEnable') }}</AppButton>
      </template>
    </NoticeBar>
    <p v-else-if="push.permission === 'denied'" class="small soft">{{ t('pushDenied') }}</p>
    <LoadState
      :state="state"
      :empty-title="t('emptyTitle')"
      :empty-text="t('emptyText')"
      :empty-icon="notificationsOutline"
      @retry="retry"
    >
      <PageSection
        v-for="[day, notices] in days"
        :key="day"
        :title="day === session.today ? t('today') : formatDay(day)"
      >
        <RowList>
          <NoticeRow v-for="notice in notices" :key="notice.id" :notice="notice" @open="markRead(notice)" />
        </RowList>
      </PageSection>
      <LoadMore :has-more="hasMore" :loading="loadingMore" @more="loadMore" />
    </LoadState>
  </PageFrame>
</template>
