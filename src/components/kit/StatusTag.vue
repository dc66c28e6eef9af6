<script setup lang="ts">
import type { Tone } from './types'

const { tone = 'neutral' } = defineProps<{ tone?: Tone }>()
</script>

<template>
  <span class="tag" :data-tone="tone"><slot /></span>
</template>

<style scoped>
.tag {
  display: inline-block;
  width: fit-content;
  max-width: 100%;
  padding: 2px 7px;
  border-radius: 2px;
  background: var(--tone-wash);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.45;
}
</style>
