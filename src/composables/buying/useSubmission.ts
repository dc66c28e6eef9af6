import { promiseTimeout } from '@vueuse/core'
import { defineStore } from 'pinia'
import { computed, ref, shallowRef } from 'vue'
import { call } from '@/services/callables'
import { newId } from '@/services/ids'
import { readPreference, writePreference } from '@/services/preferences'
import { submitWithRechecks, type Submission, type SubmitResult, type Verdict } from '@/utils/buying/submitWithRechecks'
import type { Reason } from '@/utils/locales/refusals'
import type { GoodsSummary } from '@/utils/model/orders'

const PREFERENCE = 'checkout.attempt'
/** These say nothing of whether an earlier sending of the attempt went through. */
const INCONCLUSIVE: readonly Reason[] = ['retry', 'signed_out']

export interface Attempt {
  id: string
  submission: Submission
  seen: Verdict
  /** For showing what it was, since the server empties the cart when it takes an order. */
  goods: GoodsSummary[]
  /** The draft to forget once it has gone through. */
  draftKey: string
}

/** The order on its way to the server. It is kept on the device until an answer comes, so a retry cannot order twice. */
export const useSubmission = defineStore('submission', () => {
  const attempt = shallowRef<Attempt | null>(null)
  const restored = ref(false)
  const sending = ref(false)
  const sentBefore = ref(false)

  void readPreference<Attempt>(PREFERENCE).then((stored) => {
    attempt.value = stored
    sentBefore.value = stored !== null
    restored.value = true
  })

  async function keep(next: Attempt | null): Promise<void> {
    attempt.value = next
    sentBefore.value &&= next !== null
    await writePreference(PREFERENCE, next)
  }

  async function send(sent: Attempt): Promise<SubmitResult> {
    sending.value = true
    const result = await submitWithRechecks(sent.submission, sent.seen, {
      async submit(submission) {
        await keep({ ...sent, submission })
        return call('submitOrder', submission, sent.id)
      },
      check: (charge) => call('checkBudget', charge),
      wait: promiseTimeout,
      random: Math.random,
    })
    if (result.kind === 'submitted') await writePreference(sent.draftKey, null)
    if (result.kind === 'refused' && INCONCLUSIVE.includes(result.refusal.reason)) sentBefore.value = true
    else await keep(null)
    sending.value = false
    return result
  }

  const free = computed(() => restored.value && !sending.value && !attempt.value)

  return {
    /** An attempt whose fate is unknown. No other order can be submitted until it is settled. */
    unanswered: computed(() => (sentBefore.value ? attempt.value : null)),
    free,
    submit: async (order: Omit<Attempt, 'id'>) => (free.value ? send({ ...order, id: newId() }) : null),
    retry: async () => (attempt.value && !sending.value ? send(attempt.value) : null),
    abandon: () => keep(null),
  }
})
