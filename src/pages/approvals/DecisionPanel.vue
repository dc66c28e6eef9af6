<script setup lang="ts">
import { useTemplateRef } from 'vue'
import BudgetGlance from '@/components/approvals/BudgetGlance.vue'
import { focusFirstError } from '@/components/kit/focusFirstError'
import { showToast } from '@/components/kit/overlays'
import PageSection from '@/components/kit/PageSection.vue'
import TextArea from '@/components/kit/TextArea.vue'
import { useText } from '@/components/useText'
import { useAction } from '@/composables/data/useAction'
import { useForm } from '@/composables/data/useForm'
import { useApprovalBudgets } from '@/composables/orders/useApprovalBudgets'
import { ordersCallables } from '@/utils/callables/orders'
import { MAX_COMMENT_CHARACTERS } from '@/utils/limits'
import { approvalText } from '@/utils/locales/approvals'
import { commonText } from '@/utils/locales/common'
import type { Approval, Order } from '@/utils/model/orders'

const props = defineProps<{ order: Order }>()
const { t, explain } = useText(approvalText)
const { t: common } = useText(commonText)
const budgetOf = useApprovalBudgets(() => [props.order])
const action = useAction('decideApproval')
const comment = useTemplateRef<{ $el: HTMLElement }>('comment')
let decision: Approval['decision']
const form = useForm(ordersCallables.decideApproval.input, () => ({ comment: '' }), {
  draft: `decision:${props.order.id}`,
  toInput: (values) => ({ ...values, decision, orderId: props.order.id }),
})

async function decide(chosen: Approval['decision']): Promise<void> {
  decision = chosen
  const outcome = await form.submit(action)
  if (outcome.ok) showToast(t(outcome.value.status === 'pending_approval' ? 'sentToFinance' : chosen))
  else await focusFirstError(comment.value?.$el)
}

// The page keeps the two buttons in its foot bar, in reach however long the order is.
defineExpose({ decide, enabled: action.enabled })
</script>

<template>
  <PageSection :title="t('decision')">
    <div v-if="order.purpose">
      <p class="soft small">{{ order.buyerName }} · {{ order.departmentName }}</p>
      <p class="user-text">“{{ order.purpose }}”</p>
    </div>
    <BudgetGlance v-if="budgetOf(order)" :budget="budgetOf(order)!" :label="t('remainingAfter')" />
    <TextArea
      ref="comment"
      v-model="form.values.comment"
      :label="common('comment')"
      :hint="t('commentHint')"
      :rows="2"
      :max="MAX_COMMENT_CHARACTERS"
      :error="explain(form.errors.comment)"
    />
  </PageSection>
</template>
