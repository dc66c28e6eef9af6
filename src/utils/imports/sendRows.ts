import type { Numbered } from '../tables/types'
import type { Ask, ImportKind, RowOutcome } from './kind'

/**
 * Sends rows in file order, a chunk at a time, so that later rows see what earlier ones made.
 * It yields each chunk's outcomes, and sends no more once the caller stops asking or a chunk fails.
 */
export async function* sendRows(
  { callable, chunkSize }: Pick<ImportKind, 'callable' | 'chunkSize'>,
  rows: readonly Numbered<object>[],
  { ask, dryRun }: { ask: Ask; dryRun: boolean },
): AsyncGenerator<RowOutcome[]> {
  for (let start = 0; start < rows.length; start += chunkSize) {
    const input = { rows: rows.slice(start, start + chunkSize), dryRun }
    yield (await ask(callable, input as never)) as RowOutcome[]
  }
}
