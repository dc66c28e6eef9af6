import type { Outcome } from '../callables/refusal'
import type { Numbered } from '../tables/types'
import type { RowOutcome } from './kind'

export type SendChunk<Row> = (rows: Numbered<Row>[]) => Promise<Outcome<RowOutcome[]>>

/**
 * Sends rows in file order, a chunk at a time, so that later rows see what earlier ones made.
 * It stops after the first chunk that fails, and whenever the caller stops asking.
 */
export async function* sendRows<Row>(
  rows: readonly Numbered<Row>[],
  chunkSize: number,
  send: SendChunk<Row>,
): AsyncGenerator<Outcome<RowOutcome[]>> {
  for (let start = 0; start < rows.length; start += chunkSize) {
    const outcome = await send(rows.slice(start, start + chunkSize))
    yield outcome
    if (!outcome.ok) return
  }
}
