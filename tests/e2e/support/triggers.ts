import { SHARED_ENDPOINT } from '@/utils/callables/endpoints'

/**
 * Waits for the triggers set off so far, by joining their queue with an empty call. The emulator runs one function at
 * a time, so a test that makes many orders without this would hold other tests' calls past the app's time limit.
 */
export async function triggersRun() {
  const answer = await fetch(`${process.env.PROCUREMENT_FUNCTIONS_URL}/${SHARED_ENDPOINT}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  })
  await answer.text()
}
