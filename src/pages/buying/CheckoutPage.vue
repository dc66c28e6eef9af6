<script setup lang="ts">
import { computed, useId } from 'vue'
import FootSummary from '@/components/buying/FootSummary.vue'
import GoodsLine from '@/components/buying/GoodsLine.vue'
import LeftOutNotice from '@/components/buying/LeftOutNotice.vue'
import PassOverReasons from '@/components/buying/PassOverReasons.vue'
import PriceUpdatedNotice from '@/components/buying/PriceUpdatedNotice.vue'
import AppButton from '@/components/kit/AppButton.vue'
import AppForm from '@/components/kit/AppForm.vue'
import LoadState from '@/components/kit/LoadState.vue'
import NoticeBar from '@/components/kit/NoticeBar.vue'
import PageFrame from '@/components/kit/PageFrame.vue'
import PageSection from '@/components/kit/PageSection.vue'
import RowList from '@/components/kit/RowList.vue'
import SelectField from '@/components/kit/SelectField.vue'
import { useText } from '@/components/useText'
import { useBudgetStore } from '@/composables/buying/useBudgetStore'
import { useCheckout } from '@/composables/buying/useCheckout'
import { useSubmission } from '@/composables/buying/useSubmission'
import { useConnection } from '@/composables/session/useConnection'
import { available } from '@/utils/budget/decideCharge'
import { cartText } from '@/utils/locales/cart'
import { checkoutText } from '@/utils/locales/checkout'
import { commonText } from '@/utils/locales/common'
import { formatYuan } from '@/utils/money/fen'
import BudgetPanel from './BudgetPanel.vue'
import CheckoutFields from './CheckoutFields.vue'
import UnansweredOrder from './UnansweredOrder.vue'

const { t, explain } = useText(checkoutText)
const { t: common } = useText(commonText)
const { t: cart } = useText(cartText)
const { online } = useConnection()
const submission = useSubmission()
const budgets = useBudgetStore()
const checkout = useCheckout()
const { details } = checkout
const formId = useId()

const ready = computed(() => checkout.state === 'ready' && !submission.unanswered)
const budgetOptions = computed(() =>
  details.budgets.map((budget) => ({
    value: budget.id,
    label: t('budgetOption', { name: budget.name, available: formatYuan(available(budget)) }),
  })),
)
const note = computed(() => {
  if (!online.value) return t('offline')
  if (checkout.lines.some((line) => line.problem)) return cart('fixFirst')
  if (checkout.repriced.length > 0) return t('confirmFirst')
  if (budgets.none) return cart('noBudget')
  return explain(checkout.obstacle)
})
</script>

<template>
  <PageFrame :title="t('title')" :back="checkout.origin" width="wide">
    <UnansweredOrder v-if="submission.unanswered" :attempt="submission.unanswered" @abandon="submission.abandon" />
    <template v-else>
      <NoticeBar v-if="checkout.verdictChanged" tone="warn" role="alert">{{ t('verdictChanged') }}</NoticeBar>
      <PriceUpdatedNotice :lines="checkout.repriced" @confirm="checkout.confirmPrices" />
      <LeftOutNotice :items="checkout.leftOut" />
      <LoadState :state="checkout.state" :empty-title="t('empty')" :empty-text="t('emptyText')" @retry="checkout.retry">
        <PageSection :title="t('delivery')">
          <AppForm :id="formId" :inert="checkout.busy" @submit="checkout.submit">
            <CheckoutFields :model-value="details" :errors="checkout.errors" />
          </AppForm>
        </PageSection>
        <PageSection :title="t('goods')">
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
                :model-value="details.passOverReasons[line.offerId] ?? null"
                @update:model-value="details.passOverReasons = { ...details.passOverReasons, [line.offerId]: $event }"
              />
            </GoodsLine>
          </RowList>
        </PageSection>
        <template #empty-action
          ><AppButton to="/home">{{ cart('browse') }}</AppButton></template
        >
      </LoadState>
    </template>

    <template v-if="ready" #aside>
      <PageSection :title="common('budget')">
        <SelectField
          v-if="details.budget"
          v-model="details.budgetId"
          :options="budgetOptions"
          :label="t('budget')"
          :disabled="checkout.busy"
        />
        <NoticeBar v-if="checkout.obstacle" tone="danger">
          {{ explain(checkout.obstacle) }}
          <template #action
            ><AppButton small @click="checkout.recheck">{{ common('retry') }}</AppButton></template
          >
        </NoticeBar>
        <BudgetPanel
          v-else
          :budget="checkout.budget"
          :verdict="checkout.verdict"
          :approver-names="checkout.verdict?.approverNames"
          without-headline
        />
      </PageSection>
    </template>

    <template #footer>
      <AppButton
        v-if="submission.unanswered"
        variant="primary"
        :busy="checkout.busy"
        :disabled="!online"
        @click="checkout.retryUnanswered"
      >
        {{ common('retry') }}
      </AppButton>
      <template v-else-if="ready">
        <FootSummary
          :label="common('total')"
          :total="checkout.total"
          :verdict="checkout.obstacle ? null : checkout.verdict"
          :note="note"
        />
        <AppButton
          variant="primary"
          type="submit"
          :form="formId"
          :busy="checkout.busy"
          :disabled="!checkout.canSubmit && !checkout.busy"
        >
          {{ t('submit') }}
        </AppButton>
      </template>
    </template>
  </PageFrame>
</template>
