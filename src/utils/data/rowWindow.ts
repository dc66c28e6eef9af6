/** Blocks of rows, from `first` up to but not including `end`. */
export interface Span {
  first: number
  end: number
}

/** How many blocks are drawn on each side of the one in view. */
export const REACH = 5
/** Blocks are let go later than they are drawn, so that a small scroll to and fro draws nothing. */
const SLACK = 2

/** One step from `drawn` towards the blocks around `inView`. It adds one block at most, which keeps each frame short. */
export function stepToward(inView: number, drawn: Span, blockCount: number): Span {
  const first = Math.max(drawn.first, inView - REACH - SLACK)
  const end = Math.min(drawn.end, inView + 1 + REACH + SLACK)
  if (inView < first - 1 || inView > end) return { first: inView, end: inView + 1 }
  if (inView < first) return { first: inView, end }

  const wantedEnd = inView + 1 + REACH
  // Rows that have not arrived cost nothing yet, and are drawn as soon as they do.
  const grownEnd = Math.max(end, end < blockCount ? Math.min(end + 1, wantedEnd) : wantedEnd)
  if (Math.min(grownEnd, blockCount) > Math.min(end, blockCount)) return { first, end: grownEnd }
  return { first: first > Math.max(0, inView - REACH) ? first - 1 : first, end: grownEnd }
}

/** Through this a long list tells the queries above it which rows it is not drawing. */
export const UNDRAWN_ROWS = Symbol('undrawn rows')
export type OnUndrawnRows = (rows: readonly unknown[]) => void
