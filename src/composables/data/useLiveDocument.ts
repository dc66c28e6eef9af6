import { computed, type Ref } from 'vue'
import { useListeners, type Live } from './useListeners'

export interface LiveDocument<Row> extends Live {
  data: Readonly<Ref<Row | null>>
}

/** A document that is missing, or that the reader may not see, is `empty`. So is a null path. */
export function useLiveDocument<Row>(path: () => string | null): LiveDocument<Row> {
  const { items, state, fromCache, retry } = useListeners<Row>(() => (path() ? [path()!] : []), path)
  return { data: computed(() => items.value[0] ?? null), state, fromCache, retry }
}
