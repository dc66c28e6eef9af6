import { singular } from '../text/normalize'
import type { Token } from '../text/tokens'
import type { PinyinReader } from './pinyin'
import { corrections, splits, type Guess } from './spelling'
import { synonymsOf } from './synonyms'
import type { Vocabulary } from './vocabulary'

/** What the catalogue knows of language. */
export interface Lexicon {
  vocabulary: Vocabulary
  pinyin: PinyinReader
}

const MAX_COMPLETIONS = 10
/** A word this much rarer than its correction is probably a slip that some seller made too. */
const SLIP_RARITY = 15

export function guess(weight: number, ...terms: string[]): Guess {
  return { terms, weight }
}

/** Every reading of a typed word. `unfinished` is true for the last one, which may still be growing. */
export function wordGuesses(
  word: string,
  written: string,
  unfinished: boolean,
  { vocabulary, pinyin }: Lexicon,
): Guess[] {
  const uses = vocabulary.count(word)
  const relatives = vocabulary.relatives(word)
  const known = uses > 0
  const guesses = [
    guess(1, word),
    ...relatives.map((term) => guess(known ? 0.75 : 0.9, term)),
    ...splits(word, vocabulary).map((terms) => guess(0.95, ...terms)),
    ...pinyin.read(written).map(({ terms, weight }) => guess(known ? weight * 0.8 : weight, ...terms)),
  ]
  if (unfinished || (!known && word.length > 2)) {
    const weight = known ? 0.45 : unfinished ? 0.9 : 0.8
    guesses.push(
      ...vocabulary.completions(written, MAX_COMPLETIONS).map((term, rank) => guess(weight - 0.015 * rank, term)),
    )
  }
  if (uses > 3 || (known && word.length < 4)) return guesses

  // "glas" and "stainles" are no plurals, so the word as written is corrected too.
  const corrected = [...new Set([word, written])].flatMap((spelling) => corrections(spelling, vocabulary))
  for (const { terms, weight } of corrected) {
    if (vocabulary.count(terms[0]!) < uses * SLIP_RARITY) continue
    guesses.push(guess(known ? weight * 0.85 : weight, ...terms))
    if (weight > 0.8) guesses.push(...synonymsOf(terms).map((synonym) => guess(weight * 0.7, ...synonym)))
  }
  return guesses
}

/** Neighbouring words as the one that the catalogue may spell them as: "shower head", "de walt", "dish washr". */
export function joinedGuesses(written: string[], { vocabulary }: Lexicon): Guess[] {
  const joined = singular(written.join(''))
  if (vocabulary.count(joined) > 0) return [guess(1, joined)]
  if (joined.length < 6 || written.length > 2 || written.every((word) => vocabulary.count(singular(word)) > 0))
    return []
  return vocabulary.neighbours(joined, 1).map((term) => guess(0.85, term))
}

/** The same length in the other customary unit: sheets are sold both as 4 ft and as 48 in. */
function convertedLength({ text, unit }: Token): string | null {
  const amount = Number(text)
  if (unit?.symbol === 'ft') return `${amount * 12}in`
  return unit?.symbol === 'in' && amount % 12 === 0 ? `${amount / 12}ft` : null
}

export function numberGuesses(token: Token, unfinished: boolean, { vocabulary }: Lexicon): Guess[] {
  const { text, unit } = token
  if (!unit) {
    const longer = unfinished && text.length > 3 ? vocabulary.completions(text, MAX_COMPLETIONS) : []
    return [guess(1, text), ...longer.map((term) => guess(0.6, term))]
  }
  const converted = convertedLength(token)
  return [guess(1, text + unit.symbol), guess(0.55, text), ...(converted ? [guess(0.85, converted)] : [])]
}

/** "4x8" also as 8x4, and in inches where feet were meant or the reverse. */
export function sizeGuesses([first, second]: [Token, Token]): Guess[] {
  const [width, length] = [Number(first.text), Number(second.text)]
  return [
    guess(1, `${first.text}x${second.text}`),
    guess(0.8, `${second.text}x${first.text}`),
    guess(0.85, `${width * 12}x${length * 12}`),
    guess(0.7, `${width / 12}x${length / 12}`),
  ]
}
