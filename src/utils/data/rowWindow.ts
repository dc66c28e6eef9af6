/** Blocks of rows, from `first` up to but not including `end`. */
export interface Span {
  first: number
  end: number
}

/** Blocks are let go later than they are drawn, so that a small scroll to and fro draws nothing. */
const SLACK = 2

/**
 * One step from `drawn` towards the `reach` blocks on each side of the one in view. It draws one more block at most and
 * lets go of as few, which keeps each frame short.
 */
export function stepToward(inView: number, drawn: Span, reach: number, blockCount: number): Span {
  if (inView < drawn.first - reach || inView >= drawn.end + reach) return { first: inView, end: inView + 1 }

  const first = drawn.first < inView - reach - SLACK ? drawn.first + 1 : drawn.first
  const end = drawn.end > inView + 1 + reach + SLACK ? drawn.end - 1 : drawn.end
  const wantsBelow = end < Math.min(blockCount, inView + 1 + reach)
  const wantsAbove = first > Math.max(0, inView - reach)
  // The side with less drawn beyond the screen goes first.
  if (wantsAbove && (!wantsBelow || inView - first < end - 1 - inView)) return { first: first - 1, end }
  return { first, end: wantsBelow ? end + 1 : end }
}

/** Through this a long list tells the queries above it which rows it is not drawing. */
export const UNDRAWN_ROWS = Symbol('undrawn rows')
export type OnUndrawnRows = (rows: readonly unknown[]) => void
