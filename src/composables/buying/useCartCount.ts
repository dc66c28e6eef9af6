import { computed, type Ref } from 'vue'
import { useCartStore } from './useCartStore'

export function useCartCount(): Readonly<Ref<number>> {
  const cart = useCartStore()
  return computed(() => cart.count)
}
