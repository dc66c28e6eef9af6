<script setup lang="ts">
import { ref } from 'vue'

const {
  src = undefined,
  alt = '',
  size = 'medium',
} = defineProps<{ src?: string; alt?: string; size?: 'small' | 'medium' | 'fill' }>()

const brokenSrc = ref<string>()
</script>

<template>
  <span class="plate" :data-size="size">
    <!-- Keyed, since an image goes on showing its old picture until the new one has loaded. -->
    <img
      v-if="src && src !== brokenSrc"
      :key="src"
      :src="src"
      :alt="alt"
      loading="lazy"
      decoding="async"
      referrerpolicy="no-referrer"
      @error="brokenSrc = src"
    />
    <img v-else src="./parcel.svg" alt="" />
  </span>
</template>

<style scoped>
.plate {
  display: block;
  flex: none;
  width: 72px;
  aspect-ratio: 1;
  overflow: hidden;
  background: var(--plate);
}
[data-size='small'] {
  width: 44px;
}
[data-size='fill'] {
  width: 100%;
}
img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
</style>
