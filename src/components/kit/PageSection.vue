<script setup lang="ts">
import { useId } from 'vue'

defineProps<{ title: string; hint?: string }>()
const id = useId()
</script>

<template>
  <section class="section" :aria-labelledby="id">
    <div class="head">
      <h2 :id="id" class="serif">{{ title }}</h2>
      <div v-if="$slots.action" class="cluster"><slot name="action" /></div>
    </div>
    <p v-if="hint" class="hint soft small">{{ hint }}</p>
    <div class="stack"><slot /></div>
  </section>
</template>

<style scoped>
.section {
  min-width: 0;
  border-top: 2px solid var(--ink);
}
.head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 0.75rem;
  min-height: var(--tap);
  padding-block: 4px;
}
h2 {
  font-size: 1.125rem;
}
.hint {
  margin: -4px 0 12px;
}
</style>
