import { computed, type Ref } from 'vue'
import { useConnection } from '../session/useConnection'
import { pendingUpdate } from './deviceState'

export interface StatusStrip {
  status: Readonly<Ref<'offline' | 'update' | null>>
  update: () => void
}

export function useStatusStrip(): StatusStrip {
  const { online } = useConnection()
  return {
    status: computed(() => (online.value ? pendingUpdate.value && 'update' : 'offline')),
    update: () => pendingUpdate.value?.(),
  }
}
