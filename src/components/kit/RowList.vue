<script setup lang="ts" generic="Row extends { id: string }">
import RowWindow from './RowWindow.vue'

/** A list that can grow long gives its `rows`, and draws those that the slot hands back. */
defineProps<{ label?: string; rows?: readonly Row[] }>()
</script>

<template>
  <RowWindow v-slot="{ drawn }" as="ul" class="rows" :class="{ whole: !rows }" :rows="rows ?? []" :aria-label="label">
    <slot :drawn="drawn" />
  </RowWindow>
</template>

<style scoped>
.rows > :deep(li) {
  contain: content;
  overflow-clip-margin: 4px;
}
/* Rows out of sight are not laid out. In a window they must be, to be as tall as the gap that they replace. */
.whole > :deep(li) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 4.5rem;
}
.rows > :deep(li + li) {
  border-top: var(--hairline);
}
</style>
