<script setup lang="ts">
import type { ChatMessage } from '@/utils/model/support'
import { useText } from '../useText'

defineProps<{ message: ChatMessage; author: string; own: boolean }>()

const { locale, formatTime } = useText()
</script>

<template>
  <li v-if="message.sender === 'bot' && message.isEvent" class="event soft small">{{ message.wording[locale] }}</li>
  <li v-else class="message" :class="[message.sender, message.state, { own }]">
    <p class="soft small figure">
      <span class="strong">{{ author }}</span> {{ formatTime(message.sentAt).slice(11) }}
    </p>
    <div class="words user-text">
      <template v-if="message.sender === 'bot'">
        <p v-for="(line, index) in message.wording[locale].split('\n')" :key="index">{{ line }}</p>
      </template>
      <p v-else>{{ message.text }}</p>
    </div>
    <slot />
  </li>
</template>

<style scoped>
.event {
  align-self: center;
  text-align: center;
}
.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  max-width: min(88%, 34rem);
}
.strong {
  margin-right: 4px;
}
.words {
  display: grid;
  gap: 6px;
  max-width: 100%;
  padding: 10px 12px;
  border-radius: var(--radius);
  background: var(--wash);
}
.agent .words {
  background: var(--brass-wash);
}
.own {
  align-items: flex-end;
  align-self: flex-end;
}
.own .words {
  background: var(--pine);
  color: var(--on-pine);
}
.own.pending .words {
  background: var(--pine-wash);
  color: var(--ink);
}
.own.failed .words {
  background: var(--danger-wash);
  color: var(--ink);
}
</style>
