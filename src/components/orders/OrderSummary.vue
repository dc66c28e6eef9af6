<script setup lang="ts">
import { computed } from 'vue'
import { orderText } from '@/utils/locales/orders'
import type { Order, OrderEvent } from '@/utils/model/orders'
import MoneyText from '../kit/MoneyText.vue'
import NoticeBar from '../kit/NoticeBar.vue'
import { useText } from '../useText'
import OrderStatusTag from './OrderStatusTag.vue'

const { order, events } = defineProps<{ order: Order; events: readonly OrderEvent[] }>()
const { t, locale, dayOf, formatDay, formatTime } = useText(orderText)
const listOf = (names: string[]): string => new Intl.ListFormat(locale.value, { type: 'disjunction' }).format(names)

const next = computed(() => {
  const { route, status, inTransitAmount } = order
  if (!route) return t(status === 'shipped' && inTransitAmount === 0 ? 'next_rest' : `next_${status}`)
  if (route.deciders.length === 0) return t('next_nobody')
  const since = `${formatDay(dayOf(route.since))} ${formatTime(route.since).slice(-5)}`
  const waiting = { names: listOf(route.deciders.map((decider) => decider.name)), since }
  return t(route.step === 'finance' ? 'next_finance' : 'next_pending_approval', waiting)
})
const rejection = computed(() => events.find((event) => event.kind === 'rejected'))
</script>

<template>
  <div class="stack">
    <div class="panel stack-tight" role="status">
      <div class="spread">
        <OrderStatusTag :status="order.status" />
        <MoneyText :amount="order.total" size="large" />
      </div>
      <p>{{ next }}</p>
    </div>
    <NoticeBar v-if="rejection" tone="warn" :title="rejection.actorName"
      ><span class="user-text">{{ rejection.note }}</span></NoticeBar
    >
    <NoticeBar v-if="order.overspend && order.route" tone="danger">{{ t('overspendNotice') }}</NoticeBar>
    <NoticeBar v-if="order.splitWith.length" tone="warn">{{
      t('splitNotice', { numbers: order.splitWith.join(locale === 'zh' ? '、' : ', ') })
    }}</NoticeBar>
    <NoticeBar v-if="order.deletedByBuyer">{{ t('deletedNotice') }}</NoticeBar>
  </div>
</template>
