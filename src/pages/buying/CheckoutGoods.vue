<script setup lang="ts">
import { computed } from 'vue'
import GoodsLine from '@/components/buying/GoodsLine.vue'
import PassOverReasons from '@/components/buying/PassOverReasons.vue'
import PageSection from '@/components/kit/PageSection.vue'
import RowList from '@/components/kit/RowList.vue'
import StatusTag from '@/components/kit/StatusTag.vue'
import { useText } from '@/components/useText'
import type { Checkout } from '@/composables/buying/useCheckout'
import { checkoutText } from '@/utils/locales/checkout'
import { commonText } from '@/utils/locales/common'
import type { PassOverReason } from '@/utils/model/orders'

const checkout = defineModel<Checkout>({ required: true })

const { t } = useText(checkoutText)
const { t: common } = useText(commonText)
const type = computed(() => checkout.value.lines[0]?.procurementType)

function giveReason(offerId: string, reason: PassOverReason | null): void {
  const { details } = checkout.value
  details.passOverReasons = { ...details.passOverReasons, [offerId]: reason }
}
</script>

<template>
  <PageSection :title="t('goods')">
    <template #action
      ><StatusTag v-if="type">{{ common(type) }}</StatusTag></template
    >
    <RowList :inert="checkout.busy">
      <GoodsLine
        v-for="line in checkout.lines"
        :key="line.offerId"
        :line="line"
        editable
        :removable="checkout.lines.length > 1"
        @quantity="checkout.setQuantity(line.offerId, $event)"
        @remove="checkout.remove(line.offerId)"
      >
        <PassOverReasons
          :line="line"
          :model-value="checkout.details.passOverReasons[line.offerId] ?? null"
          @update:model-value="giveReason(line.offerId, $event)"
        />
      </GoodsLine>
    </RowList>
  </PageSection>
</template>
