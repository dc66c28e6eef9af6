<script setup lang="ts">
import { showToast } from '@/components/kit/overlays'
import TextArea from '@/components/kit/TextArea.vue'
import ActionDialog from '@/components/kit/ActionDialog.vue'
import { useText } from '@/components/useText'
import { useAction } from '@/composables/data/useAction'
import { useForm } from '@/composables/data/useForm'
import { ordersCallables } from '@/utils/callables/orders'
import { MAX_COMMENT_CHARACTERS } from '@/utils/limits'
import { commonText } from '@/utils/locales/common'
import type { Fulfilment } from '@/utils/model/orders'

/** Asks why a supplier's part ends short, whether the buyer closes it or the supplier declines it. */
const props = defineProps<{
  callable: 'closeUndelivered' | 'declineOrder'
  part: Fulfilment
  title: string
  doneMessage: string
}>()
const emit = defineEmits<{ done: [] }>()
const { t, explain } = useText(commonText)
const action = useAction(props.callable)
const { orderId, supplierId } = props.part
const form = useForm(ordersCallables[props.callable].input, () => ({ reason: '' }), {
  toInput: (values) => ({ ...values, orderId, supplierId }),
})

async function submit(): Promise<void> {
  if (!(await form.submit(action)).ok) return
  showToast(props.doneMessage)
  emit('done')
}
</script>

<template>
  <ActionDialog
    :title="title"
    :submit-label="title"
    :dirty="form.dirty"
    :action="action"
    danger
    @submit="submit"
    @dismiss="emit('done')"
  >
    <slot />
    <TextArea
      v-model="form.values.reason"
      :label="t('reason')"
      :max="MAX_COMMENT_CHARACTERS"
      :error="explain(form.errors.reason)"
    />
  </ActionDialog>
</template>
