import type { CallRequest } from '@/utils/callables/endpoints'
import { refuse } from '@/utils/callables/refusal'
import type { Stored } from '@/utils/model/stored'
import { create, type PlanContext } from '@/utils/plans/plan'
import { DAY_MS } from '@/utils/time/calendar'
import type { Reader } from './reader'
import type { Planner } from './transact'

const KEPT_FOR_MS = 400 * DAY_MS

/** `attempts/{uid}~{attemptId}`: the result of a request that has been carried out. */
interface Attempt<Result> extends Stored {
  callable: string
  result: Result
  /** For Firestore's time-to-live policy, which needs a timestamp. */
  expireAt: Date
}

export interface AttemptLog {
  /** The first result, if this request has been carried out before. */
  earlier<Result>(read: Reader, step?: string): Promise<{ result: Result } | null>
  /** Makes a planner safe to repeat: its result is stored with its writes, and a repeat gets that result. */
  once<Result>(planner: Planner<Result>, step?: string): Planner<Result>
}

export function attemptLog({ name, attemptId }: CallRequest, { actor, now }: PlanContext): AttemptLog {
  const idOf = (step?: string): string => [actor.id, attemptId, ...(step ? [step] : [])].join('~')

  async function earlier<Result>(read: Reader, step?: string): Promise<{ result: Result } | null> {
    const attempt = await read.find<Attempt<Result>>('attempts', idOf(step))
    if (attempt && attempt.callable !== name) refuse('attempt_reused')
    return attempt
  }

  function once<Result>(planner: Planner<Result>, step?: string): Planner<Result> {
    return async (read) => {
      // Side by side to share a round trip. An earlier result wins over whatever the planner now makes of the request.
      const [attempt, plan] = await Promise.allSettled([earlier<Result>(read, step), planner(read)])
      if (attempt.status === 'rejected') throw attempt.reason
      if (attempt.value) return { writes: [], result: attempt.value.result }
      if (plan.status === 'rejected') throw plan.reason

      const { writes, result } = plan.value
      const record: Attempt<Result> = {
        id: idOf(step),
        enterpriseId: actor.enterpriseId,
        callable: name,
        result,
        expireAt: new Date(now + KEPT_FOR_MS),
      }
      return { writes: [...writes, create('attempts', record)], result }
    }
  }

  return { earlier, once }
}
