<script setup lang="ts">
import FactItem from './FactItem.vue'

const { facts = [] } = defineProps<{
  facts?: readonly { label: string; value: string | number | null | undefined }[]
}>()
</script>

<template>
  <dl>
    <template v-for="{ label, value } in facts" :key="label">
      <FactItem v-if="value || value === 0" :label="label">
        <span class="user-text">{{ value }}</span>
      </FactItem>
    </template>
    <slot />
  </dl>
</template>
