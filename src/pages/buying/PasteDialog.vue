<script setup lang="ts">
import { ref, useId, watch } from 'vue'
import AppButton from '@/components/kit/AppButton.vue'
import AppDialog from '@/components/kit/AppDialog.vue'
import AppForm from '@/components/kit/AppForm.vue'
import TextArea from '@/components/kit/TextArea.vue'
import { useText } from '@/components/useText'
import { lookUpCodes } from '@/composables/buying/lookUp'
import { useFillCart } from '@/composables/buying/useFillCart'
import { useConnection } from '@/composables/session/useConnection'
import { MAX_PASTED_CHARACTERS, readPastedList } from '@/utils/buying/pastedList'
import { MAX_ORDER_LINES } from '@/utils/limits'
import { cartText } from '@/utils/locales/cart'

const open = defineModel<boolean>('open', { required: true })

const { t, explain } = useText(cartText)
const { online } = useConnection()
const { fill, busy } = useFillCart()
const formId = useId()
const text = ref('')
const error = ref('')
watch(text, () => (error.value = ''))

async function add(): Promise<void> {
  const pasted = text.value.length <= MAX_PASTED_CHARACTERS ? readPastedList(text.value) : null
  if (!pasted || pasted.entries.length > MAX_ORDER_LINES) error.value = explain({ reason: 'too_many_lines' })
  else if (pasted.entries.length === 0) error.value = t('pasteNothing')
  else {
    const refusal = await fill(() => lookUpCodes(pasted), { quiet: true })
    error.value = explain(refusal)
    open.value = refusal !== null
  }
}
</script>

<template>
  <AppDialog v-model:open="open" :title="t('paste')" :dirty="text.trim() !== ''">
    <AppForm :id="formId" @submit="add">
      <TextArea
        v-model="text"
        :label="t('pasteLabel')"
        :hint="online ? t('pasteHint') : explain({ reason: 'offline' })"
        :error="error"
        :placeholder="'BG101  5\nGY102  20'"
        rows="7"
        autocapitalize="characters"
        spellcheck="false"
      />
    </AppForm>
    <template #footer>
      <AppButton variant="primary" type="submit" :form="formId" :busy="busy" :disabled="!online">{{
        t('addLines')
      }}</AppButton>
    </template>
  </AppDialog>
</template>
