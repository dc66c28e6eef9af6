<script setup lang="ts" generic="Row">
import { computed, inject, onUnmounted, useTemplateRef, watch } from 'vue'
import { UNDRAWN_ROWS, type OnUndrawnRows } from '@/utils/data/rowWindow'
import { useRowWindow } from './useRowWindow'

const props = defineProps<{ as: 'ul' | 'ol' | 'tbody'; rows: readonly Row[] }>()
/** One element for each of `drawn`. */
defineSlots<{ default(window: { drawn: readonly Row[] }): unknown }>()

const { isLong, range, above, below } = useRowWindow(useTemplateRef<HTMLElement>('list'), () => props.rows.length)
const gapTag = props.as === 'tbody' ? 'tr' : 'li'
const gapAttributes = (height: number): object => ({
  class: 'gap',
  style: `--height: ${height}px`,
  'aria-hidden': true,
})
const undrawn = computed(() =>
  isLong.value ? [...props.rows.slice(0, range.value[0]), ...props.rows.slice(range.value[1])] : [],
)

const report = inject<OnUndrawnRows | null>(UNDRAWN_ROWS, null)
// A short list says nothing, since a long one may share its page.
watch(undrawn, (now, before) => now.length + before.length > 0 && report?.(now), { flush: 'post' })
onUnmounted(() => undrawn.value.length > 0 && report?.([]))
</script>

<template>
  <component :is="as" ref="list">
    <component :is="gapTag" v-for="gap in above" :key="gap.block" v-bind="gapAttributes(gap.height)" />
    <slot :drawn="rows.slice(...range)" />
    <component :is="gapTag" v-for="gap in below" :key="gap.block" v-bind="gapAttributes(gap.height)" />
  </component>
</template>

<style scoped>
.gap {
  grid-column: 1 / -1;
  padding: 0 !important;
  border: 0 !important;
}
/* A table row with no cell has no height. */
.gap::before {
  display: block;
  height: var(--height);
  content: '';
}
</style>
