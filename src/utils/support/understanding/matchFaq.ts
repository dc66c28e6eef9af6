import type { FaqEntry } from '../../model/support'
import { keyTerms } from './keyTerms'

export interface FaqMatch {
  entry: FaqEntry
  /** From 0 to 1: the share of key terms that the two questions have in common. */
  likeness: number
}

const MAX_REMEMBERED = 20_000
// The FAQ is read afresh for every message, but its questions seldom change.
const remembered = new Map<string, Set<string>>()

function termsOf(question: string): Set<string> {
  if (remembered.size >= MAX_REMEMBERED) remembered.clear()
  if (!remembered.has(question)) remembered.set(question, keyTerms(question))
  return remembered.get(question)!
}

export function matchFaq(text: string, entries: readonly FaqEntry[]): FaqMatch | null {
  const asked = keyTerms(text)
  let best: FaqMatch | null = null
  for (const entry of entries) {
    for (const terms of entry.questions.map(termsOf)) {
      const shared = [...terms].filter((term) => asked.has(term)).length
      const likeness = (2 * shared) / (asked.size + terms.size)
      if (likeness > (best?.likeness ?? 0)) best = { entry, likeness }
    }
  }
  return best
}
