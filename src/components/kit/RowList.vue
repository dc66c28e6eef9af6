<script setup lang="ts">
defineProps<{ label?: string }>()
</script>

<template>
  <ul class="rows" :aria-label="label">
    <slot />
  </ul>
</template>

<style scoped>
.rows > :deep(li) {
  /* Rows out of sight are not laid out, which keeps thousands of them smooth. */
  content-visibility: auto;
  contain-intrinsic-block-size: auto 4.5rem;
  overflow-clip-margin: 4px;
}
.rows > :deep(li + li) {
  border-top: var(--hairline);
}
</style>
