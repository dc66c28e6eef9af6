import { HttpsError, onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https'
import type { CallableName } from '@/utils/callables'
import type { CallRequest } from '@/utils/callables/endpoints'
import { refuse, Refused } from '@/utils/callables/refusal'
import { withinRateLimit } from './core/rateLimit'
import { dispatch } from './dispatch'

function httpsErrorOf({ refusal }: Refused): HttpsError {
  if (refusal.reason === 'stale_version') return new HttpsError('failed-precondition', refusal.reason, refusal)
  if (refusal.reason === 'signed_out') return new HttpsError('unauthenticated', refusal.reason, refusal)
  return new HttpsError('invalid-argument', refusal.reason, refusal)
}

/** Without a `name`, the request says which callable it is for. */
function endpoint(name: CallableName | null, options: CallableOptions = {}): CallableFunction<CallRequest, unknown> {
  return onCall<CallRequest>(options, async ({ data, auth, rawRequest }) => {
    const now = Date.now()
    try {
      if (!withinRateLimit(auth?.uid ?? rawRequest.ip ?? '', now)) refuse('too_many_requests')
      const request = { name: name ?? data?.name, input: data?.input, attemptId: data?.attemptId }
      return await dispatch(request, { auth: auth ?? null, now })
    } catch (error) {
      throw error instanceof Refused ? httpsErrorOf(error) : error
    }
  })
}

export const checkBudget = endpoint('checkBudget')
export const submitOrder = endpoint('submitOrder')
export const decideApproval = endpoint('decideApproval')
export const cancelOrder = endpoint('cancelOrder')
export const confirmReceipt = endpoint('confirmReceipt')
export const deleteOrder = endpoint('deleteOrder')
export const saveBudget = endpoint('saveBudget')
export const workbench = endpoint(null, { memory: '1GiB', timeoutSeconds: 300 })
