<script setup lang="ts">
defineProps<{ label: string; detail?: boolean }>()
</script>

<template>
  <div class="skeleton" role="status" aria-busy="true" :aria-label="label">
    <div v-if="detail" class="block" />
    <div v-for="row in detail ? 3 : 5" :key="row" class="row">
      <span :style="{ width: `${70 - ((row * 17) % 30)}%` }" />
      <span :style="{ width: `${25 + ((row * 11) % 20)}%` }" />
    </div>
  </div>
</template>

<style scoped>
/* Hidden at first, so that an answer from the cache does not make it flash. */
.skeleton {
  animation:
    appear 0.2s 0.12s backwards,
    pulse 0.9s 0.4s infinite alternate;
}
.block {
  height: 9rem;
  background: var(--wash);
}
.row {
  display: grid;
  gap: 10px;
  padding-block: 18px;
  border-bottom: var(--hairline);
}
span {
  height: 0.75rem;
  background: var(--rule);
}
span + span {
  background: var(--wash);
}
@keyframes appear {
  from {
    opacity: 0;
  }
}
@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
</style>
