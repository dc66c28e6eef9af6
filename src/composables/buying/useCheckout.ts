import { computed, reactive, ref, shallowRef, watch } from 'vue'
import { useRouter } from 'vue-router'
import { deliveryDaysOf, hasNewPrice, totalOf, type ReviewedLine } from '@/utils/buying/lines'
import type { SubmitResult } from '@/utils/buying/submitWithRechecks'
import { goodsOf, submissionOf, requestedLines } from '@/utils/buying/submission'
import type { BudgetCheck, OrderResult } from '@/utils/callables/orders'
import type { Refusal } from '@/utils/callables/refusal'
import type { LoadState } from '@/utils/data/query'
import type { Fen } from '@/utils/money/fen'
import { useHeld } from '../data/useHeld'
import { usePageVisible } from '../navigation/usePageVisible'
import { useConnection } from '../session/useConnection'
import { useSession } from '../session/useSession'
import { useFeedback } from '../useFeedback'
import { useCartStore } from './useCartStore'
import { useCheckoutDetails, type CheckoutDetails } from './useCheckoutDetails'
import { useCheckoutSource, type CheckoutSource } from './useCheckoutSource'
import { useReviewedLines } from './useReviewedLines'
import { useSubmission } from './useSubmission'
import { useVerdict } from './useVerdict'

export interface Checkout extends Pick<CheckoutSource, 'setQuantity' | 'remove' | 'retry'> {
  readonly details: CheckoutDetails
  readonly origin: string
  readonly leftOut: CheckoutSource['leftOut']['value']
  readonly state: LoadState
  readonly lines: ReviewedLine[]
  /** The lines whose new price the buyer has yet to confirm. */
  readonly repriced: ReviewedLine[]
  readonly total: Fen
  readonly budget: CheckoutDetails['budget']
  readonly verdict: BudgetCheck | null
  /** The last submit stopped because someone else's order changed the verdict. */
  readonly verdictChanged: boolean
  readonly obstacle: Refusal | null
  readonly errors: Partial<Record<string, Refusal>>
  readonly busy: boolean
  readonly canSubmit: boolean
  confirmPrices: () => void
  recheck: () => Promise<void>
  submit: () => Promise<void>
  retryUnanswered: () => Promise<void>
}

/** `submittedUnseen` hears of an order that went through after the buyer had left the page. */
export function useCheckout(submittedUnseen: (order: OrderResult) => void): Checkout {
  const session = useSession()
  const router = useRouter()
  const { online } = useConnection()
  const { toast } = useFeedback()
  const visible = usePageVisible()
  const submission = useSubmission()
  const cart = useCartStore()
  const source = useCheckoutSource()

  const busy = ref(false)
  const verdictChanged = ref(false)
  const errors = shallowRef<Checkout['errors']>({})

  /** An order empties the cart and moves the budget before its reply arrives, so the screen holds still meanwhile. */
  const held = <Value>(read: () => Value) => useHeld(read, () => busy.value)
  const wanted = held(() => source.lines.value)
  const review = useReviewedLines(() => wanted.value)
  const lines = held(() => review.lines.value)
  const state = held(() => (source.state.value === 'ready' ? review.state.value : source.state.value))
  const details = useCheckoutDetails(
    () => source.key.value,
    () => deliveryDaysOf(lines.value),
  )
  const total = computed(() => totalOf(lines.value))
  const repriced = computed(() => lines.value.filter(hasNewPrice))
  const sound = computed(() => lines.value.length > 0 && lines.value.every((line) => line.offer && !line.problem))
  const budget = held(() => details.budget)
  const { recheck, adopt, ...live } = useVerdict(() => ({
    budget: budget.value,
    total: total.value,
    lines: sound.value ? requestedLines(lines.value) : null,
  }))

  const verdict = held(() => live.verdict.value)
  const refusal = computed(() => (busy.value ? null : live.refusal.value))

  const canSubmit = computed(() => {
    const ready = online.value && submission.free && sound.value && !details.sitesLoading
    return (
      ready && !repriced.value.length && !refusal.value && (verdict.value?.decision.outcome ?? 'blocked') !== 'blocked'
    )
  })
  watch([() => details.deliverySiteId, () => details.requiredBy, () => details.purpose], () => (errors.value = {}))

  async function follow(sending: () => Promise<SubmitResult | null>): Promise<void> {
    if (busy.value) return
    busy.value = true
    verdictChanged.value = false
    const result = await sending()
    if (result?.kind === 'submitted') {
      details.forget()
      source.forget()
      if (visible.value) await router.replace(`/orders/${result.order.orderId}`)
      else submittedUnseen(result.order)
    } else if (result?.kind === 'changed') {
      adopt(result.check)
      verdictChanged.value = true
    } else if (result && !submission.unanswered) toast(result.refusal)
    busy.value = false
  }

  async function submit(): Promise<void> {
    if (!canSubmit.value || !verdict.value) return
    const seen = verdict.value
    const form = { ...details, budgetVersion: seen.budgetVersion, fromCart: source.fromCart.value }
    const checked = submissionOf(lines.value, form, session.today)
    if (!checked.ok) {
      errors.value = Object.fromEntries(checked.refusals.map((one) => [one.field, one]))
      return
    }
    const attempt = { submission: checked.value, seen, goods: goodsOf(lines.value), draftKey: details.draftKey }
    await follow(async () => {
      const result = await submission.submit(attempt)
      // The server has removed them too, but its listener can take seconds to say so for a hundred lines.
      if (result?.kind === 'submitted' && form.fromCart && visible.value)
        cart.remove(...checked.value.lines.map(({ offerId }) => offerId))
      return result
    })
  }

  return reactive({
    ...{ details, state, lines, repriced, total, verdict, verdictChanged, errors, busy, canSubmit, recheck, submit },
    budget,
    origin: source.origin,
    leftOut: source.leftOut,
    obstacle: refusal,
    setQuantity: source.setQuantity,
    remove: source.remove,
    retry: () => [source, review].forEach(({ retry }) => retry()),
    confirmPrices: () => source.reprice(repriced.value.map((line) => ({ ...line, unitPrice: line.priceNow }))),
    retryUnanswered: () => follow(submission.retry),
  })
}
