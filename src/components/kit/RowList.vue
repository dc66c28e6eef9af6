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
/* With no gap whose height they must match, rows out of sight need never be laid out. */
.whole > :deep(li) {
  content-visibility: auto;
}
.rows > :deep(li + li) {
  border-top: var(--hairline);
}
</style>
