<script setup lang="ts">
import { fileTrayOutline } from 'ionicons/icons'
import AppIcon from './AppIcon.vue'

defineProps<{ title: string; text?: string; icon?: string; failed?: boolean }>()
</script>

<template>
  <div class="empty" :role="failed ? 'alert' : undefined">
    <span class="mark"><AppIcon :icon="icon ?? fileTrayOutline" /></span>
    <p class="title serif">{{ title }}</p>
    <p v-if="text" class="soft">{{ text }}</p>
    <div v-if="$slots.default" class="cluster"><slot /></div>
  </div>
</template>

<style scoped>
.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  width: 100%;
  max-width: 24rem;
  margin-inline: auto;
  padding-block: 40px;
  text-align: center;
  text-wrap: balance;
}
.mark {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 10px;
  background: var(--wash);
  color: var(--pine);
  font-size: 24px;
}
[role='alert'] .mark {
  background: var(--danger-wash);
  color: var(--danger);
}
.title {
  max-width: 100%;
  font-size: 1.125rem;
}
.cluster {
  justify-content: center;
  margin-top: 12px;
}
</style>
