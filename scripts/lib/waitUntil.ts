import { setTimeout as sleep } from 'node:timers/promises'

/** Polls until `isDone` holds. False when the time ran out first. */
export async function waitUntil(isDone: () => boolean | Promise<boolean>, limitMs: number): Promise<boolean> {
  const deadline = performance.now() + limitMs
  while (!(await isDone())) {
    if (performance.now() > deadline) return false
    await sleep(100)
  }
  return true
}
