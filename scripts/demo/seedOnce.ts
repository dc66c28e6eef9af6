import { setTimeout as sleep } from 'node:timers/promises'
import type { DocumentReference } from 'firebase-admin/firestore'
import type { Instant } from '@/utils/time/calendar'
import { database } from '../../functions/core/database'

const HEARTBEAT_MS = 1_000
const ABANDONED_AFTER_MS = 20_000
const POLL_MS = 200

/** `demoSeed/state` */
interface SeedState {
  seededAt: Instant
  /** When the seeding process last showed that it is alive. */
  aliveAt: Instant
  done: boolean
}

function stateDocument(): DocumentReference {
  return database().doc('demoSeed/state')
}

/** Null where there is no demo. */
export async function readSeedTime(): Promise<Instant | null> {
  return ((await stateDocument().get()).data() as SeedState | undefined)?.seededAt ?? null
}

/** Waits until the demo is done (null) or it is this process's turn to seed it (the seed's clock). */
async function takeTurn(now: Instant): Promise<Instant | null> {
  for (;;) {
    const snapshot = await stateDocument().get()
    const state = snapshot.data() as SeedState | undefined
    if (state?.done) return null
    if (!state || Date.now() - state.aliveAt > ABANDONED_AFTER_MS) {
      const claim: SeedState = { seededAt: state?.seededAt ?? now, aliveAt: Date.now(), done: false }
      const lastUpdateTime = snapshot.updateTime
      const claiming = lastUpdateTime
        ? stateDocument().update({ ...claim }, { lastUpdateTime })
        : stateDocument().create(claim)
      // A claim fails when another process got there first. Any other failure shows in the next read.
      const [{ status }] = await Promise.allSettled([claiming])
      if (status === 'fulfilled') return claim.seededAt
    }
    await sleep(POLL_MS)
  }
}

/** Runs `seed` in one process while the others wait. If that process dies, the next one runs it on the same clock. */
export async function seedOnce(now: Instant, seed: (seededAt: Instant) => Promise<void>): Promise<void> {
  const seededAt = await takeTurn(now)
  if (seededAt === null) return
  let beating: Promise<unknown> = Promise.resolve()
  const heartbeat = setInterval(() => {
    beating = Promise.allSettled([beating, stateDocument().update({ aliveAt: Date.now() })])
  }, HEARTBEAT_MS)
  let done = false
  try {
    await seed(seededAt)
    done = true
  } finally {
    clearInterval(heartbeat)
    await beating
    await stateDocument().update({ done, aliveAt: 0 })
  }
}
