<script setup lang="ts">
import { computed, ref } from 'vue'
import ListSettingsFields from '@/components/buying/ListSettingsFields.vue'
import ActionDialog from '@/components/kit/ActionDialog.vue'
import NoticeBar from '@/components/kit/NoticeBar.vue'
import { showToast } from '@/components/kit/overlays'
import SelectField from '@/components/kit/SelectField.vue'
import { useText } from '@/components/useText'
import { useSavedLists } from '@/composables/buying/useSavedLists'
import { useForm } from '@/composables/data/useForm'
import { useLiveQuery } from '@/composables/data/useLiveQuery'
import { listSettingsSchema, readListLines, writeListLines, type ListLine } from '@/utils/buying/savedLists'
import { savedListsText } from '@/utils/locales/savedLists'
import type { SavedList } from '@/utils/model/buying'

const props = defineProps<{ lines: readonly ListLine[] }>()
const open = defineModel<boolean>('open', { required: true })

const LISTS_OFFERED = 30

const { t, explain } = useText(savedListsText)
const { ownQuery, save } = useSavedLists()
const { items: lists } = useLiveQuery<SavedList>(() => ({ ...ownQuery(), limit: LISTS_OFFERED }))
const form = useForm(listSettingsSchema, () => ({ name: '', shared: false }))
const listId = ref('')
const full = ref(false)

const options = computed(() => [
  { value: '', label: t('newList') },
  ...lists.value.map(({ id, name }) => ({ value: id, label: name })),
])

function submit(): void {
  const existing = lists.value.find(({ id }) => id === listId.value)
  const settings = existing ?? form.validate()
  const lines = writeListLines([...readListLines(existing?.lines ?? ''), ...props.lines])
  full.value = lines === null
  if (!settings || lines === null) return
  const id = save({ ...settings, lines })
  open.value = false
  showToast(t('savedTo', { name: settings.name }), { action: { label: t('open'), to: `/lists/${id}` } })
}
</script>

<template>
  <ActionDialog v-if="open" :title="t('saveTo')" :dirty="form.dirty" @submit="submit" @dismiss="open = false">
    <SelectField v-if="lists.length > 0" v-model="listId" :options="options" :label="t('list')" />
    <ListSettingsFields
      v-if="!listId"
      v-model:name="form.values.name"
      v-model:shared="form.values.shared"
      :name-error="explain(form.errors.name)"
    />
    <NoticeBar v-if="full" tone="danger">{{ t('full') }}</NoticeBar>
  </ActionDialog>
</template>
