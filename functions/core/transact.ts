import AsyncLock from 'async-lock'
import type { Plan } from '@/utils/plans/plan'
import { database } from './database'
import { readerFor, type Reader } from './reader'
import { stageWrites } from './writer'

export type Planner<Result> = (read: Reader) => Promise<Plan<Result>>

const queues = new AsyncLock({ maxPending: Infinity })

/**
 * Read, plan, write, in one transaction. `locks` are the paths of the contended documents that it writes.
 * Colliding transactions take seconds to sort out, so those in this instance take turns; across instances the
 * transaction is still the guard.
 */
export function transact<Result>(
  enterpriseId: string,
  locks: readonly string[],
  planner: Planner<Result>,
): Promise<Result> {
  const run = (): Promise<Result> =>
    database().runTransaction(async (transaction) => {
      const { writes, result } = await planner(readerFor(enterpriseId, transaction))
      stageWrites(transaction, writes)
      return result
    })
  // Taken in one order by everyone, so that two holders never wait for each other.
  return locks.length === 0 ? run() : queues.acquire([...new Set(locks)].sort(), run)
}
