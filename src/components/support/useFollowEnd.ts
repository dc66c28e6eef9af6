import { useResizeObserver } from '@vueuse/core'
import { watch, type Ref } from 'vue'

/** Keeps a chat's end in view as messages come, and as the keyboard or the composer takes room from it. */
export function useFollowEnd(
  frame: Readonly<Ref<{ $el: HTMLElement; scrollToBottom: () => unknown } | null>>,
  /** Changes with the last message, and is undefined while there is none. */
  latest: () => unknown,
): void {
  const follow = (): void => void (latest() && frame.value?.scrollToBottom())
  watch(latest, follow, { flush: 'post' })
  useResizeObserver(() => frame.value?.$el.querySelector('ion-content'), follow)
}
