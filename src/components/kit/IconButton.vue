<script setup lang="ts">
import { RouterLink, type RouteLocationRaw } from 'vue-router'
import AppIcon from './AppIcon.vue'
import CountBadge from './CountBadge.vue'

const {
  to = undefined,
  pressed = undefined,
  badge = 0,
} = defineProps<{
  icon: string
  label: string
  to?: RouteLocationRaw
  pressed?: boolean
  disabled?: boolean
  badge?: number
}>()
</script>

<template>
  <component
    :is="to ? RouterLink : 'button'"
    v-bind="to ? { to } : { type: 'button', disabled, 'aria-pressed': pressed }"
    class="icon-button pressable"
    :aria-label="badge ? `${label} (${badge})` : label"
    :title="label"
  >
    <AppIcon :icon="icon" />
    <CountBadge class="count" :count="badge" />
  </component>
</template>

<style scoped>
.icon-button {
  position: relative;
  display: inline-grid;
  flex: none;
  place-items: center;
  width: var(--tap);
  height: var(--tap);
  border-radius: var(--radius);
  color: inherit;
  font-size: 18px;
}
.icon-button[aria-pressed='true'] {
  color: var(--brass);
}
.icon-button:disabled {
  opacity: 0.35;
  cursor: not-allowed;
}
.count {
  position: absolute;
  top: 2px;
  right: 0;
}
</style>
