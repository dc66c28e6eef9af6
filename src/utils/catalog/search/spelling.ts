import type { Vocabulary } from './vocabulary'

/** One way to read part of a query: terms that should stand together, and how sure the reading is, up to 1. */
export interface Guess {
  terms: string[]
  weight: number
}

const MAX_CORRECTIONS = 4
const VOWELS = 'aeiouy'
const KEY_ROWS = 'qwertyuiop asdfghjkl zxcvbnm'
const SOUND_ALIKES = 'ck cs sz kq gj dt mn bp fv bv'

function swapCost(typed: string, meant: string): number {
  if (typed === meant) return 0
  if (VOWELS.includes(typed) && VOWELS.includes(meant)) return 0.6
  const near = (list: string): boolean => list.includes(typed + meant) || list.includes(meant + typed)
  return near(SOUND_ALIKES) ? 0.7 : near(KEY_ROWS) ? 0.85 : 1.1
}

function gapCost(word: string, index: number): number {
  return word[index] === word[index - 1] ? 0.4 : VOWELS.includes(word[index]!) ? 0.7 : 0.9
}

/** An edit distance in which the slips that people really make are cheap: doubled letters, vowels, swapped neighbours. */
function slipCost(typed: string, meant: string): number {
  const rows = [[0]]
  for (let column = 0; column < meant.length; column++) rows[0]!.push(rows[0]![column]! + gapCost(meant, column))
  for (let row = 0; row < typed.length; row++) {
    const above = rows[row]!
    const costs = [above[0]! + gapCost(typed, row)]
    for (let column = 0; column < meant.length; column++) {
      const transposed = row > 0 && column > 0 && typed[row] === meant[column - 1] && typed[row - 1] === meant[column]
      costs.push(
        Math.min(
          above[column]! + swapCost(typed[row]!, meant[column]!),
          above[column + 1]! + gapCost(typed, row),
          costs[column]! + gapCost(meant, column),
          transposed ? rows[row - 1]![column - 1]! + 0.6 : Infinity,
        ),
      )
    }
    rows.push(costs)
  }
  return rows.at(-1)!.at(-1)! + (typed[0] === meant[0] ? 0 : 0.4)
}

/** The likeliest words that a misspelt one was meant to be. The other words of the query decide among them. */
export function corrections(word: string, vocabulary: Vocabulary): Guess[] {
  if (word.length < 3) return []
  const near = vocabulary.neighbours(word, word.length < 4 ? 1 : 2)
  const candidates = (word.length > 5 && near.length < 2 ? vocabulary.neighbours(word, word.length > 9 ? 4 : 3) : near)
    .map((term) => ({ term, cost: slipCost(word, term) }))
    .filter(({ cost }) => cost <= Math.min(2.7, 0.2 + word.length * 0.28))
    .map(({ term, cost }) => ({ term, cost, doubt: cost - 0.09 * Math.log(vocabulary.count(term)) }))
    .sort((one, other) => one.doubt - other.doubt)
    .slice(0, MAX_CORRECTIONS)
  return candidates
    .map(({ term, cost, doubt }) => ({ terms: [term], weight: 1 - 0.1 * cost - 0.5 * (doubt - candidates[0]!.doubt) }))
    .filter(({ weight }) => weight > 0.4)
}

/** The ways in which a word may be several run together: "showerhead", "rainbird", "toprail". */
export function splits(word: string, vocabulary: Vocabulary, parts = 3): string[][] {
  const found: string[][] = []
  for (let cut = 2; cut <= word.length - 2; cut++) {
    const [start, rest] = [word.slice(0, cut), word.slice(cut)]
    const first = [start, start.replace(/s$/, '')].find((term) => vocabulary.count(term) > 0)
    if (!first) continue
    if (vocabulary.count(rest) > 0) found.push([first, rest])
    else if (parts > 2 && cut > 2)
      found.push(...splits(rest, vocabulary, parts - 1).map((others) => [first, ...others]))
  }
  return found
}
