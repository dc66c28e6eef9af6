<script setup lang="ts">
import { alertCircleOutline, checkmarkCircleOutline, informationCircleOutline, warningOutline } from 'ionicons/icons'
import AppIcon from './AppIcon.vue'
import type { Tone } from './types'

const {
  tone = 'info',
  title = undefined,
  icon = undefined,
} = defineProps<{ tone?: Tone; title?: string; icon?: string }>()

const ICONS: Record<Tone, string> = {
  neutral: informationCircleOutline,
  info: informationCircleOutline,
  good: checkmarkCircleOutline,
  warn: warningOutline,
  danger: alertCircleOutline,
}
</script>

<template>
  <div class="notice" :data-tone="tone" :role="tone === 'danger' ? 'alert' : 'status'">
    <div class="message">
      <AppIcon class="mark" :icon="icon ?? ICONS[tone]" />
      <div class="grow">
        <p v-if="title" class="title">{{ title }}</p>
        <slot />
      </div>
    </div>
    <div v-if="$slots.action" class="cluster action"><slot name="action" /></div>
  </div>
</template>

<style scoped>
.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 10px 12px;
  background: var(--tone-wash);
  color: var(--ink);
  font-size: 0.875rem;
}
.message {
  display: flex;
  flex: 1 1 12rem;
  gap: 8px;
  min-width: 0;
  overflow-wrap: anywhere;
}
.mark {
  margin-top: 0.08em;
  color: var(--tone);
}
.title {
  color: var(--tone);
  font-weight: 600;
}
.action {
  max-width: 100%;
  margin-left: auto;
}
.action:empty {
  display: none;
}
</style>
