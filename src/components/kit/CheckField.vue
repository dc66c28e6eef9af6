<script setup lang="ts">
import { checkmarkSharp } from 'ionicons/icons'
import { useId } from 'vue'
import AppIcon from './AppIcon.vue'
import type { FieldProps } from './types'

defineOptions({ inheritAttrs: false })
defineProps<FieldProps & { hideLabel?: boolean; asSwitch?: boolean }>()
const model = defineModel<boolean>({ required: true })
const id = useId()
</script>

<template>
  <label class="check" :class="[$attrs.class, { switch: asSwitch, bare: hideLabel }]">
    <input
      v-model="model"
      v-bind="{ ...$attrs, class: 'covering-input' }"
      type="checkbox"
      :role="asSwitch ? 'switch' : undefined"
      :aria-label="label"
      :aria-invalid="error ? true : undefined"
      :aria-describedby="error || hint ? id : undefined"
    />
    <span class="mark"><AppIcon v-if="model && !asSwitch" :icon="checkmarkSharp" /></span>
    <span v-if="!hideLabel" class="grow">
      {{ label }}
      <span v-if="error || hint" :id="id" class="note small" :class="error ? 'text-danger' : 'soft'">
        {{ error || hint }}
      </span>
    </span>
  </label>
</template>

<style scoped>
.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: var(--tap);
  min-height: var(--tap);
  cursor: pointer;
}
.bare {
  flex: none;
  justify-content: center;
}
.check:has(:disabled) {
  color: var(--ink-soft);
  cursor: not-allowed;
}
.note {
  display: block;
}
.mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 22px;
  height: 22px;
  border: 1.5px solid var(--edge);
  border-radius: var(--radius);
  background: var(--page);
  color: var(--on-pine);
  font-size: 13px;
  pointer-events: none;
  --ionicon-stroke-width: 64px;
}
:checked + .mark {
  border-color: var(--pine);
  background: var(--pine);
}
:active + .mark {
  scale: 0.92;
}
:disabled + .mark {
  opacity: 0.4;
}
.switch .mark {
  order: 1;
  width: 46px;
  height: 28px;
  border-radius: 14px;
}
.switch .mark::after {
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--edge);
  translate: -9px;
  transition: translate 0.15s;
  content: '';
}
.switch :checked + .mark::after {
  background: var(--on-pine);
  translate: 9px;
}
</style>
