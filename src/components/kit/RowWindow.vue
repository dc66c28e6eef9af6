<script setup lang="ts" generic="Row extends { id: string }">
import { computed, inject, onUnmounted, useTemplateRef, watch } from 'vue'
import { UNDRAWN_ROWS, type OnUndrawnRows } from '@/utils/data/rowWindow'
import { useRowElements } from './useRowElements'
import { useRowWindow } from './useRowWindow'

const props = defineProps<{ as: 'ul' | 'ol' | 'tbody'; rows: readonly Row[] }>()
/** One element for each of `drawn`, under its key. It may be handed another row, so it must follow its props. */
defineSlots<{ default(window: { drawn: [key: symbol, row: Row][] }): unknown }>()

const list = useTemplateRef<HTMLElement>('list')
const { isLong, range, above, below } = useRowWindow(list, () => props.rows.length)
const inWindow = computed(() => props.rows.slice(...range.value))
const drawn = useRowElements(list, inWindow, isLong)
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
  <component :is="as" ref="list" class="window">
    <component :is="gapTag" v-if="above !== null" v-bind="gapAttributes(above)" />
    <slot :drawn="drawn" />
    <component :is="gapTag" v-if="below !== null" v-bind="gapAttributes(below)" />
  </component>
</template>

<style scoped>
.window > :deep(*) {
  contain-intrinsic-block-size: auto 4.5rem;
}
.window > :deep([data-skippable]) {
  content-visibility: auto;
}
.gap {
  grid-column: 1 / -1;
  padding: 0 !important;
  border: 0 !important;
  /* Its edges move as rows are drawn, so the browser must not hold the scroll to it. */
  overflow-anchor: none;
}
/* A table row with no cell has no height. */
.gap::before {
  display: block;
  height: var(--height);
  content: '';
}
</style>
