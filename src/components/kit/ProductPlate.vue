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
    <img
      v-if="src && src !== brokenSrc"
      :src="src"
      :alt="alt"
      loading="lazy"
      decoding="async"
      referrerpolicy="no-referrer"
      @error="brokenSrc = src"
    />
    <svg v-else viewBox="0 0 96 96" aria-hidden="true" stroke="#14201b" stroke-width="1.5" stroke-linejoin="round">
      <path fill="#ead9b0" d="M48 22 74 34 48 46 22 34Z" />
      <path fill="#d9bf85" d="M22 34 48 46V76L22 64Z" />
      <path fill="#c4a565" d="M74 34 48 46V76L74 64Z" />
      <path fill="#17553f" d="M32 29.4 38 26.6 64 38.6V49L58 51.8V41.4Z" />
      <path fill="#fff" d="M27 54 37 58.6V65L27 60.4Z" />
    </svg>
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
img,
svg {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
</style>
