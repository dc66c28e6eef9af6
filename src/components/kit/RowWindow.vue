<script setup lang="ts" generic="Row extends { id: string }">
import { computed, inject, onUnmounted, useTemplateRef, watch } from 'vue'
import { keysFor, UNDRAWN_ROWS, type ElementKeys, type OnUndrawnRows } from '@/utils/data/rowWindow'
import { useRowWindow } from './useRowWindow'

const props = defineProps<{ as: 'ul' | 'ol' | 'tbody'; rows: readonly Row[] }>()
/** One element for each of `drawn`, under its key. It may be handed another row, so it must follow its props. */
defineSlots<{ default(window: { drawn: [key: symbol, row: Row][] }): unknown }>()

const list = useTemplateRef<HTMLElement>('list')
const { isLong, range, above, below } = useRowWindow(list, () => props.rows.length)

// Making elements anew for each row leaves so much garbage that collecting it stalls a scroll. One that the user has
// touched is never passed on: it may hold typed text, the focus, an open swipe or half a click.
const touched = new Set<symbol>()
const inWindow = computed(() => props.rows.slice(...range.value))
const keys = computed<ElementKeys>((before = new Map()) =>
  keysFor(
    inWindow.value.map(({ id }) => id),
    before,
    (key) => isLong.value && !touched.has(key),
  ),
)
const drawn = computed(() => inWindow.value.map((row): [symbol, Row] => [keys.value.get(row.id)!, row]))

function noteTouch({ target }: Event): void {
  const place = [...list.value!.children].findIndex((child) => child.contains(target as Node))
  const [key] = drawn.value[place - above.value.length] ?? []
  if (key) touched.add(key)
}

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
  <component :is="as" ref="list" @pointerdown.capture.passive="noteTouch" @focusin="noteTouch">
    <component :is="gapTag" v-for="gap in above" :key="gap.block" v-bind="gapAttributes(gap.height)" />
    <slot :drawn="drawn" />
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
