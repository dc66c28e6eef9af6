import { compact } from './normalize'
import type { Token } from './tokens'

/** A run such as "DSC-W120/P", which may be a model number. */
export interface Code {
  /** Without punctuation. */
  text: string
  start: number
  end: number
}

const RUN = /[a-z\d]+(?:[-./_#][a-z\d]+)*/g

/** The runs that hold a digit and are more than a number, measure or size. */
export function findCodes(text: string, tokens: readonly Token[]): Code[] {
  const codes: Code[] = []
  let next = 0
  for (const { 0: run, index: start } of text.matchAll(RUN)) {
    if (!/\d/.test(run)) continue
    const end = start + run.length
    while (next < tokens.length && tokens[next]!.end <= start) next++
    const parts: Token[] = []
    for (let index = next; index < tokens.length && tokens[index]!.start < end; index++) parts.push(tokens[index]!)
    const isLongNumber = /^\d[\d-]{3,}$/.test(run) && !parts.at(-1)?.unit
    const isSize = parts.every(({ kind }) => kind === 'number' || kind === 'times')
    if (isLongNumber || !isSize) codes.push({ text: compact(run), start, end })
  }
  return codes
}
