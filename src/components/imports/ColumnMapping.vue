<script setup lang="ts">
import { computed } from 'vue'
import type { TableOverview } from '@/utils/imports/fileReader'
import { importText } from '@/utils/locales/imports'
import { findChoice } from '@/utils/tables/choices'
import { missingColumns } from '@/utils/tables/mapping'
import { listed } from '@/utils/tables/problem'
import type { Column, Columns, Mapping } from '@/utils/tables/types'
import AppButton from '../kit/AppButton.vue'
import NoticeBar from '../kit/NoticeBar.vue'
import PageSection from '../kit/PageSection.vue'
import SelectField from '../kit/SelectField.vue'
import StatusTag from '../kit/StatusTag.vue'
import { useText } from '../useText'
import ColumnChoice from './ColumnChoice.vue'

const props = defineProps<{ columns: Columns; overview: TableOverview; editing: boolean; editable: boolean }>()
defineEmits<{ edit: []; sheet: [name: string] }>()
const mapping = defineModel<Mapping>({ required: true })
const { t, locale } = useText(importText)

const missing = computed(() => missingColumns(props.columns, mapping.value).map((key) => props.columns[key]!.label))
const unused = computed(() =>
  props.overview.headings.filter((heading, position) => heading && !Object.values(mapping.value).includes(position)),
)

function inWords({ label, fixable }: Column, source: NonNullable<Mapping[string]>): string {
  const name = label[locale.value]
  if (typeof source === 'object') {
    const choice = typeof fixable === 'object' ? findChoice(source.fixed, fixable) : undefined
    return `${name} = ${choice?.label[locale.value] ?? source.fixed}`
  }
  const heading = props.overview.headings[source] ?? ''
  return heading.toLowerCase() === name.toLowerCase() ? name : `${heading} → ${name}`
}
</script>

<template>
  <PageSection :title="t('columns')">
    <template v-if="editable && !editing" #action>
      <AppButton variant="quiet" small @click="$emit('edit')">{{ t('changeColumns') }}</AppButton>
    </template>

    <template v-if="editing">
      <NoticeBar v-if="missing.length > 0" tone="warn">{{
        t('missing', { columns: listed(missing)[locale] })
      }}</NoticeBar>
      <SelectField
        v-if="overview.sheetNames.length > 1"
        :model-value="overview.sheetName"
        :label="t('sheet')"
        :options="overview.sheetNames.map((name) => ({ value: name, label: name }))"
        @update:model-value="$emit('sheet', $event)"
      />
      <div class="field-grid">
        <ColumnChoice
          v-for="(column, key) in columns"
          :key="key"
          :model-value="mapping[key]"
          :column="column"
          :overview="overview"
          @update:model-value="mapping = { ...mapping, [key]: $event }"
        />
      </div>
    </template>

    <template v-else>
      <div class="cluster">
        <template v-for="(source, key) in mapping" :key="key">
          <StatusTag v-if="source !== undefined">{{ inWords(columns[key]!, source) }}</StatusTag>
        </template>
      </div>
      <p v-if="unused.length > 0" class="soft small">{{ t('unused', { headings: unused.join(' · ') }) }}</p>
    </template>
  </PageSection>
</template>
