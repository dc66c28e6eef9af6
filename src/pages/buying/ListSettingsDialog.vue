<script setup lang="ts">
import { useId } from 'vue'
import ListSettingsFields from '@/components/buying/ListSettingsFields.vue'
import AppButton from '@/components/kit/AppButton.vue'
import AppDialog from '@/components/kit/AppDialog.vue'
import AppForm from '@/components/kit/AppForm.vue'
import { useText } from '@/components/useText'
import { useSavedLists } from '@/composables/buying/useSavedLists'
import { useForm } from '@/composables/data/useForm'
import { listSettingsSchema } from '@/utils/buying/savedLists'
import { commonText } from '@/utils/locales/common'
import { savedListsText } from '@/utils/locales/savedLists'
import type { SavedList } from '@/utils/model/buying'

const props = defineProps<{ list: SavedList }>()
const open = defineModel<boolean>('open', { required: true })

const { t, explain } = useText(savedListsText)
const { t: common } = useText(commonText)
const { save } = useSavedLists()
const form = useForm(listSettingsSchema, () => ({ name: props.list.name, shared: props.list.shared }))
const formId = useId()

function submit(): void {
  const settings = form.validate()
  if (!settings) return
  save({ ...props.list, ...settings })
  open.value = false
}
</script>

<template>
  <AppDialog v-model:open="open" :title="t('editList')" :dirty="form.dirty">
    <AppForm :id="formId" @submit="submit">
      <ListSettingsFields
        v-model:name="form.values.name"
        v-model:shared="form.values.shared"
        :name-error="explain(form.errors.name)"
      />
    </AppForm>
    <template #footer
      ><AppButton variant="primary" type="submit" :form="formId">{{ common('save') }}</AppButton></template
    >
  </AppDialog>
</template>
