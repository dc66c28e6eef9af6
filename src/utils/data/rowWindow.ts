/** Shorter lists end up drawn whole, so that the browser can search and print them. */
export const WHOLE_UP_TO = 200

/** Blocks of rows, from `first` up to but not including `end`. */
export interface Span {
  first: number
  end: number
}

/** Blocks drawn beyond need, so that a small scroll to and fro draws nothing. */
const SLACK = 1

/**
 * One step from `drawn` towards the `reach` blocks on each side of the one in view. It draws one more block at most,
 * which keeps each frame short, and lets go of a far one in the same step, whose elements the new one can take over.
 */
export function stepToward(inView: number, drawn: Span, reach: number, blockCount: number): Span {
  if (inView < drawn.first - reach || inView >= drawn.end + reach) return { first: inView, end: inView + 1 }

  let { first, end } = drawn
  const hasLessAbove = inView - first < end - 1 - inView
  const wantsBelow = end < Math.min(blockCount, inView + 1 + reach)
  const wantsAbove = first > Math.max(0, inView - reach)
  if (wantsAbove && (!wantsBelow || hasLessAbove)) first--
  else if (wantsBelow) end++

  if (end - first <= 2 * reach + 1 + SLACK) return { first, end }
  return hasLessAbove ? { first, end: end - 1 } : { first: first + 1, end }
}

/** The key of the element that draws each row, by the row's id. */
export type ElementKeys = ReadonlyMap<string, symbol>

/** A row that stays keeps its element. A new row takes over that of a row that has gone, if `mayPassOn` allows. */
export function keysFor(ids: string[], before: ElementKeys, mayPassOn: (key: symbol) => boolean): ElementKeys {
  const staying = new Set(ids)
  const spare = [...before].flatMap(([id, key]) => (!staying.has(id) && mayPassOn(key) ? key : []))
  return new Map(ids.map((id) => [id, before.get(id) ?? spare.shift() ?? Symbol()]))
}

/** Through this a long list tells the queries above it which rows it is not drawing. */
export const UNDRAWN_ROWS = Symbol('undrawn rows')
export type OnUndrawnRows = (rows: readonly unknown[]) => void
