import { isDeepStrictEqual } from 'node:util'
import type { CallRequest } from '@/utils/callables/endpoints'
import { Refused, type Outcome } from '@/utils/callables/refusal'
import type { Instant } from '@/utils/time/calendar'
import { dispatch } from '../../functions/dispatch'
import type { Random } from '../lib/random'
import { breakages, untilThrough, type Breakage } from './tap'

const FAULTY_PERCENT = 12
const FAULTS = ['lost_reply', 'sent_twice', 'late_copy', 'before_commit', 'after_commit', 'rerun'] as const

// These keep no result: they only read, or finish on a repeat what the first request left undone.
const ANSWER_AFRESH = new Set(['checkBudget', 'readApprovalBudgets', 'approveOrders', 'rerouteOrders'])

/** Rerouting orders follows a change of people and is meant to run again, so its counts may differ on a repeat. */
function settledPart(outcome: Outcome<unknown>): unknown {
  return outcome.ok && outcome.value instanceof Object ? { ...outcome.value, rerouting: null } : outcome
}

export interface Tally {
  faultsInjected: number
  violations: string[]
}

/** Carries requests to the real handlers as a bad network and a failing server would. */
export class Network {
  private lateCopies: ((now: Instant) => Promise<void>)[] = []

  constructor(
    private readonly random: Random,
    private readonly tally: Tally,
  ) {}

  /** Retries with the same attempt id until there is an answer, as the app does. */
  async send(uid: string, request: CallRequest, now: Instant): Promise<Outcome<unknown>> {
    const deliver = (at = now): Promise<Outcome<unknown>> =>
      untilThrough(() => dispatch(request, { auth: { uid, token: {} }, now: at })).then(
        (value) => ({ ok: true, value }),
        (error: unknown) => (error instanceof Refused ? { ok: false, refusal: error.refusal } : Promise.reject(error)),
      )
    const fault = this.random.chance(FAULTY_PERCENT) ? this.random.pick(FAULTS) : undefined
    if (!fault) return deliver()

    if (fault === 'lost_reply' || fault === 'sent_twice') {
      this.tally.faultsInjected += 1
      const [first, second] =
        fault === 'lost_reply' ? [await deliver(), await deliver()] : await Promise.all([deliver(), deliver()])
      if (fault === 'lost_reply' || second.ok) this.compare(request, first, second)
      return first.ok ? first : second
    }
    if (fault === 'late_copy') {
      const first = await deliver()
      if (first.ok) this.lateCopies.push(async (later) => this.compare(request, first, await deliver(later)))
      return first
    }

    const breakage: Breakage = { kind: fault, spared: this.random.chance(80) ? 0 : 1, struck: false }
    const outcome = await breakages.run(breakage, deliver)
    if (breakage.struck) this.tally.faultsInjected += 1
    return outcome
  }

  /** Copies of old requests that turn up days after their answer. */
  async deliverLateCopies(now: Instant): Promise<void> {
    const copies = this.lateCopies.splice(0)
    this.tally.faultsInjected += copies.length
    for (const deliver of copies) await deliver(now)
  }

  private compare({ name, attemptId }: CallRequest, first: Outcome<unknown>, repeat: Outcome<unknown>): void {
    const shutOut = !repeat.ok && ['deactivated', 'not_allowed'].includes(repeat.refusal.reason)
    if (!first.ok || shutOut || ANSWER_AFRESH.has(name) || isDeepStrictEqual(settledPart(first), settledPart(repeat)))
      return
    this.tally.violations.push(
      `${name} ${attemptId} was answered ${JSON.stringify(first)} and then ${JSON.stringify(repeat)}`,
    )
  }
}
