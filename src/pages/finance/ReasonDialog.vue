<script setup lang="ts">
import { useForm } from '@/composables/data/useForm'
import { financeCallables } from '@/utils/callables/finance'
import CallableDialog from '../dialogs/CallableDialog.vue'
import ReasonField from '../dialogs/ReasonField.vue'

const TEXT_FIELDS = { declineFunds: 'comment', acceptReturn: 'answer', refuseReturn: 'answer', voidInvoice: 'reason' }

/** For a call that takes `target` and a few words. */
const props = defineProps<{
  callable: keyof typeof TEXT_FIELDS
  target: object
  title: string
  label?: string
  hint?: string
}>()
const field = TEXT_FIELDS[props.callable]
const form = useForm(financeCallables[props.callable].input, (): Record<string, string> => ({ [field]: '' }), {
  toInput: (values) => ({ ...props.target, ...values }),
})
</script>

<template>
  <CallableDialog :callable="callable" :form="form" :title="title">
    <ReasonField v-model="form.values[field]!" :label="label" :hint="hint" :refusal="form.errors[field]" />
  </CallableDialog>
</template>
