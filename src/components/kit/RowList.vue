<script setup lang="ts" generic="Row">
import RowWindow from './RowWindow.vue'

/** A list that can grow long gives its `rows`, and draws those that the slot hands back. */
const { rows = [], label = undefined } = defineProps<{ label?: string; rows?: readonly Row[] }>()
</script>

<template>
  <RowWindow v-slot="{ drawn }" as="ul" class="rows" :rows="rows" :aria-label="label">
    <slot :drawn="drawn" />
  </RowWindow>
</template>

<style scoped>
.rows > :deep(li) {
  /* Rows out of sight are not laid out, so the first screenful shows sooner. */
  content-visibility: auto;
  contain-intrinsic-block-size: auto 4.5rem;
  overflow-clip-margin: 4px;
}
.rows > :deep(li + li) {
  border-top: var(--hairline);
}
</style>
