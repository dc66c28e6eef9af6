import type { CallableName } from '.'

/** These have a Cloud Function each, so that buying never waits behind an import or a report. */
export const DEDICATED_CALLABLES = [
  'checkBudget',
  'submitOrder',
  'decideApproval',
  'cancelOrder',
  'confirmReceipt',
  'deleteOrder',
  'saveBudget',
] as const

/** All other callables share this function, which keeps one instance warm instead of dozens cold. */
export const SHARED_ENDPOINT = 'workbench'

export interface CallRequest {
  name: CallableName
  input: unknown
  /** Made by the app and kept across retries. A repeat is answered with the first result. */
  attemptId: string
}

export function endpointOf(name: CallableName): string {
  return (DEDICATED_CALLABLES as readonly string[]).includes(name) ? name : SHARED_ENDPOINT
}
