<script setup lang="ts">
defineProps<{ count: number }>()
</script>

<template>
  <span v-if="count > 0" class="badge figure">{{ count > 99 ? '99+' : count }}</span>
</template>

<style scoped>
.badge {
  display: inline-block;
  min-width: 1.6em;
  padding-inline: 0.4em;
  border-radius: 1em;
  background: var(--brass-bright);
  color: #14201b;
  font-size: min(0.6875rem, 14px);
  font-weight: 700;
  line-height: 1.6;
  text-align: center;
  white-space: nowrap;
}
</style>
