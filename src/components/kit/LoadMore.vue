<script setup lang="ts">
import { useIntersectionObserver } from '@vueuse/core'
import { useTemplateRef } from 'vue'
import { commonText } from '@/utils/locales/common'
import { useText } from '../useText'
import AppButton from './AppButton.vue'

const props = defineProps<{ hasMore: boolean; loading?: boolean }>()
const emit = defineEmits<{ more: [] }>()

const { t } = useText(commonText)

useIntersectionObserver(useTemplateRef<HTMLElement>('approach'), (entries) => {
  if (entries.at(-1)?.isIntersecting && !props.loading) emit('more')
})
</script>

<template>
  <div v-if="hasMore" class="more">
    <!-- Made anew after each page, so that it is reported again if the end is still near. -->
    <span v-if="!loading" ref="approach" class="approach" />
    <AppButton variant="quiet" :busy="loading" @click="emit('more')">{{ t('loadMore') }}</AppButton>
  </div>
</template>

<style scoped>
.more {
  position: relative;
  text-align: center;
}
.approach {
  position: absolute;
  bottom: 0;
  left: 0;
  width: 1px;
  height: 50vh;
  pointer-events: none;
}
</style>
