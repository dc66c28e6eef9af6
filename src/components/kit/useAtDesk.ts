import { useMediaQuery } from '@vueuse/core'
import type { Ref } from 'vue'

/** Tables at a desk; on a phone, rows with the few figures that matter. */
export function useAtDesk(): Readonly<Ref<boolean>> {
  return useMediaQuery('(min-width: 992px)')
}
