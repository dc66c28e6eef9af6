import { ref, type Ref } from 'vue'
import { useRouter } from 'vue-router'
import type { Gathered } from '@/utils/buying/leftOut'
import { useFeedback } from '../useFeedback'
import { useCartStore } from './useCartStore'

export interface FillCart {
  /** Answers whether the cart took them. */
  fill: (gather: () => Gathered | Promise<Gathered>) => Promise<boolean>
  busy: Readonly<Ref<boolean>>
}

/** Puts many lines into the cart and opens it, where whatever was left out is named. */
export function useFillCart(): FillCart {
  const cart = useCartStore()
  const router = useRouter()
  const { toast } = useFeedback()
  const busy = ref(false)

  async function fill(gather: () => Gathered | Promise<Gathered>): Promise<boolean> {
    if (busy.value) return false
    busy.value = true
    try {
      const { lines, leftOut } = await gather()
      if (!(await cart.add(lines))) {
        toast({ reason: 'too_many_lines' })
        return false
      }
      cart.leftOut = leftOut
      await router.push('/cart')
      return true
    } catch {
      toast({ reason: 'retry' })
      return false
    } finally {
      busy.value = false
    }
  }

  return { fill, busy }
}
