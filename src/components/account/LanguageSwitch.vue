<script setup lang="ts">
import { accountText } from '@/utils/locales/account'
import type { Locale } from '@/utils/model/stored'
import SegmentedControl from '../kit/SegmentedControl.vue'
import type { Option } from '../kit/types'
import { useText } from '../useText'

// Each is written in itself, so that someone who cannot read the other finds it.
const LANGUAGES: Option<Locale>[] = [
  { value: 'zh', label: '中文' },
  { value: 'en', label: 'English' },
]

defineEmits<{ choose: [locale: Locale] }>()

const { t, locale } = useText(accountText)
</script>

<template>
  <SegmentedControl
    :model-value="locale"
    :options="LANGUAGES"
    :label="t('language')"
    @update:model-value="$emit('choose', $event)"
  />
</template>
