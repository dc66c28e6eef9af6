import type { Reason } from '../locales/refusals'
import type { TextParams } from '../locales/text'

/** Why something was not done. It travels in the callable error's `details`. */
export interface Refusal {
  reason: Reason
  params?: TextParams
  /** The input's path at fault, such as "allocated" or "lines.0.quantity", so that a form can show it in place. */
  field?: string
}

/** What the app gets from every call: a refusal is a result, not an exception. */
export type Outcome<Value> = { ok: true; value: Value } | { ok: false; refusal: Refusal }

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.reason)
  }
}

/** Stops a planner. Nothing has been written yet, so there is nothing to undo. */
export function refuse(reason: Reason, detail: Omit<Refusal, 'reason'> = {}): never {
  throw new Refused({ reason, ...detail })
}
