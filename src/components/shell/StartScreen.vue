<script setup lang="ts">
import { shellText } from '@/utils/locales/shell'
import { useText } from '../useText'

const { t } = useText(shellText)
</script>

<template>
  <main class="start" aria-busy="true">
    <h1 class="serif">{{ t('appName') }}</h1>
    <p class="small" role="status">{{ t('starting') }}</p>
  </main>
</template>

<style scoped>
.start {
  display: grid;
  flex: 1;
  place-content: center;
  gap: 8px;
  background: var(--masthead);
  color: var(--on-masthead);
  text-align: center;
}
h1 {
  font-size: 1.75rem;
}
p {
  color: var(--on-masthead-soft);
}
</style>
