import { useIntervalFn } from '@vueuse/core'
import { computed, ref, type Ref } from 'vue'
import { reconnect } from '@/services/database'
import { watchNetwork } from '@/services/network'

/** Longer than the ten seconds that Firestore allows a connection, so that a slow one is not cut off. */
const RECONNECT_EVERY_MS = 12_000

const hasNetwork = ref(true)
const backendAnswers = ref(true)
const online = computed(() => hasNetwork.value && backendAnswers.value)

/** Offline means no network or no backend. */
export function useConnection(): { online: Readonly<Ref<boolean>> } {
  return { online }
}

export function reportBackend(answers: boolean): void {
  backendAnswers.value = answers
}

export function startConnection(): void {
  void watchNetwork((connected) => (hasNetwork.value = connected))
  useIntervalFn(() => hasNetwork.value && !backendAnswers.value && void reconnect(), RECONNECT_EVERY_MS)
}
