import type { Ref } from 'vue'
import { useRouter } from 'vue-router'
import { lookUpOrder } from './lookUp'
import { useFillCart } from './useFillCart'

export interface Reorder {
  /** Opens Checkout with the order's goods at today's prices. */
  buyAgain: (orderId: string) => Promise<unknown>
  /** Puts them into the cart for editing, and opens it. */
  backToCart: (orderId: string) => Promise<unknown>
  busy: Readonly<Ref<boolean>>
}

export function useReorder(): Reorder {
  const router = useRouter()
  const { fill, busy } = useFillCart()
  return {
    buyAgain: (orderId) => router.push({ path: '/checkout', query: { again: orderId } }),
    backToCart: (orderId) => fill(() => lookUpOrder(orderId)),
    busy,
  }
}
