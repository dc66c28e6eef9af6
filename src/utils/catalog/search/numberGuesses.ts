import type { Token } from '../text/tokens'
import { guess, type Guess } from './guess'
import type { Vocabulary } from './vocabulary'

const MAX_COMPLETIONS = 10
const INCHES_PER_FOOT = 12

/** The same length in the other customary unit: sheets are sold both as 4 ft and as 48 in. */
function convertedLengths({ text, unit }: Token): string[] {
  if (unit?.symbol === 'ft') return [`${Number(text) * INCHES_PER_FOOT}in`]
  return unit?.symbol === 'in' ? [`${Number(text) / INCHES_PER_FOOT}ft`] : []
}

/** People ask by the nominal size: a "30 inch" range is 29.9 in, and a "15 inch" laptop 15.6. */
function actualSizes({ text, unit }: Token, vocabulary: Vocabulary): string[] {
  if (!/^\d{2,}$/.test(text)) return []
  return [`${text}.`, `${Number(text) - 1}.`]
    .flatMap((whole) => vocabulary.completions(whole, 3 * MAX_COMPLETIONS))
    .filter((term) => term.replace(/^[\d.]+/, '') === (unit?.symbol ?? '') && parseFloat(term) >= Number(text) - 0.5)
}

export function numberGuesses(token: Token, unfinished: boolean, vocabulary: Vocabulary): Guess[] {
  const { text, unit } = token
  const actual = actualSizes(token, vocabulary).map((term) => guess(0.75, term))
  if (unit) {
    const converted = convertedLengths(token).map((term) => guess(0.85, term))
    return [guess(1, text + unit.symbol), guess(0.5, text), ...converted, ...actual]
  }
  const longer = unfinished && text.length > 3 ? vocabulary.completions(text, MAX_COMPLETIONS) : []
  return [guess(1, text), ...actual, ...longer.map((term) => guess(0.6, term))]
}

/** "4x8" also as 8x4, and in inches where feet were meant or the reverse. */
export function sizeGuesses([first, second]: [Token, Token]): Guess[] {
  const [width, length] = [Number(first.text), Number(second.text)]
  return [
    guess(1, `${first.text}x${second.text}`),
    guess(0.8, `${second.text}x${first.text}`),
    guess(0.85, `${width * INCHES_PER_FOOT}x${length * INCHES_PER_FOOT}`),
    guess(0.8, `${width}x${length * INCHES_PER_FOOT}`),
    guess(0.7, `${width / INCHES_PER_FOOT}x${length / INCHES_PER_FOOT}`),
  ]
}
