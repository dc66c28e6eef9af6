<script setup lang="ts">
import { IonIcon } from '@ionic/vue'

defineProps<{ icon: string }>()
</script>

<template>
  <IonIcon class="app-icon" :icon="icon" aria-hidden="true" />
</template>

<style scoped>
:where(.app-icon) {
  flex: none;
  font-size: 1.25em;
}
</style>
