<script setup lang="ts">
import { checkmarkDoneOutline, cubeOutline } from 'ionicons/icons'
import { useGoodsSummary } from '@/components/buying/useGoodsSummary'
import AppButton from '@/components/kit/AppButton.vue'
import ListRow from '@/components/kit/ListRow.vue'
import LoadState from '@/components/kit/LoadState.vue'
import { askToConfirm, showToast } from '@/components/kit/overlays'
import PageSection from '@/components/kit/PageSection.vue'
import ProductPlate from '@/components/kit/ProductPlate.vue'
import RowList from '@/components/kit/RowList.vue'
import StatusTag from '@/components/kit/StatusTag.vue'
import { goodsSummary } from '@/components/orders/goodsSummary'
import { useText } from '@/components/useText'
import { useWaiting } from '@/composables/buying/useWaiting'
import { useAction } from '@/composables/data/useAction'
import { homeText } from '@/utils/locales/home'
import type { Order } from '@/utils/model/orders'
import { formatYuan } from '@/utils/money/fen'

defineProps<{
  /** Also when it holds nothing. Other roles have queues that it does not count, so for them that would mislead. */
  always?: boolean
}>()

const ICONS = { toApprove: checkmarkDoneOutline, toShip: cubeOutline }

const { t } = useText(homeText)
const goodsOf = useGoodsSummary()
const { counts, deliveries, moreDeliveries, state, retry } = useWaiting()
const receipt = useAction('confirmReceipt')

async function receive(order: Order): Promise<void> {
  const { id: orderId, number, inTransitAmount } = order
  const message = t('receiveMessage', {
    goods: goodsSummary(order.goods, order.lineCount),
    amount: formatYuan(inTransitAmount),
  })
  if (!(await askToConfirm({ title: t('receiveQuestion', { number }), message, confirmLabel: t('confirmReceipt') })))
    return
  // The call receives all that is on its way, so a shipment recorded meanwhile has to be shown first.
  const latest = deliveries.value.find(({ id }) => id === orderId)
  if (latest && latest.inTransitAmount !== inTransitAmount) return receive(latest)
  if ((await receipt.run({ orderId })).ok) showToast(t('received', { number }))
}
</script>

<template>
  <PageSection v-if="always || state === 'ready'" :title="t('waiting')">
    <RowList v-if="state === 'ready'">
      <ListRow v-for="{ kind, count, path } in counts" :key="kind" :title="t(kind)" :icon="ICONS[kind]" :to="path">
        <template #trailing
          ><StatusTag tone="warn">{{ count }}</StatusTag></template
        >
      </ListRow>
      <ListRow
        v-for="order in deliveries"
        :key="order.id"
        :title="goodsOf(order)"
        :subtitle="`${t('toReceive')} · ${formatYuan(order.inTransitAmount)}`"
        :to="`/orders/${order.id}`"
      >
        <template #leading><ProductPlate :src="order.goods[0]?.imageUrl" size="small" /></template>
        <template #trailing>
          <AppButton
            variant="primary"
            small
            :aria-label="t('receiveOrder', { number: order.number })"
            :disabled="!receipt.enabled.value"
            @click="receive(order)"
          >
            {{ t('receive') }}
          </AppButton>
        </template>
      </ListRow>
      <ListRow v-if="moreDeliveries" :title="t('moreToReceive')" to="/orders?filter=inProgress" />
    </RowList>
    <LoadState v-else-if="state === 'error'" state="error" @retry="retry" />
    <p v-else class="soft" :aria-busy="state === 'loading'">
      {{ t(state === 'empty' ? 'nothingWaiting' : state === 'loading' ? 'looking' : 'waitingOffline') }}
    </p>
  </PageSection>
</template>
