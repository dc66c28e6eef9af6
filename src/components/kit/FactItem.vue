<script setup lang="ts">
defineProps<{ label: string }>()
</script>

<template>
  <div class="fact">
    <dt class="soft">{{ label }}</dt>
    <dd class="figure"><slot /></dd>
  </div>
</template>

<style scoped>
.fact {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 16px;
  padding-block: 10px;
  border-bottom: var(--hairline);
  font-size: 0.875rem;
}
.fact:last-child {
  border-bottom: 0;
}
dt {
  flex: 0 0 7rem;
  max-width: 100%;
}
dd {
  flex: 1 1 8rem;
  min-width: 0;
  overflow-wrap: anywhere;
}
</style>
