<script setup lang="ts">
defineProps<{ label: string; value: number; max: number }>()
</script>

<template>
  <label class="stack-tight">
    <span class="small figure">{{ label }}</span>
    <progress :value="value" :max="max || 1" />
  </label>
</template>

<style scoped>
progress {
  width: 100%;
  height: 8px;
  border: 0;
  background: var(--rule);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--pine);
  transition: width 0.2s;
}
progress::-moz-progress-bar {
  background: var(--pine);
}
</style>
