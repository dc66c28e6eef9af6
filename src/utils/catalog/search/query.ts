import { findCodes } from '../text/codes'
import { normalize } from '../text/normalize'
import { tokenize, type Token } from '../text/tokens'
import type { Guess } from './spelling'
import { LONGEST_SYNONYM, synonymsOf } from './synonyms'
import { sidesAt, STOP_WORDS } from './terms'
import { guess, joinedGuesses, numberGuesses, sizeGuesses, wordGuesses, type Lexicon } from './wordGuesses'

const MAX_QUERY_CHARACTERS = 120
const MAX_PARTS = 24
const SYNONYM_WEIGHT = 0.8
/** A Chinese character says little away from its neighbours, and a side of a size little without the other. */
const LONE_WEIGHT = 0.5

/** A reading of the query's parts `from` to `to`, both included. */
export interface Sense extends Guess {
  from: number
  to: number
}

export interface Query {
  /** The words, numbers and Chinese characters that were typed. */
  parts: Token[]
  senses: Sense[]
  /** The part that names the goods wanted, or −1: "hose" in "garden hose for washer". */
  head: number
  /** The first part that tells what the goods are for, or `parts.length`. */
  targetFrom: number
}

function findHead(tokens: Token[], parts: Token[]): Pick<Query, 'head' | 'targetFrom'> {
  const opener = (words: string[]): number =>
    tokens.find(({ text }, index) => index > 0 && index < tokens.length - 1 && words.includes(text))?.start ?? Infinity
  const mainEnd = opener(['for', 'with', 'without', 'w'])
  const targetFrom = parts.findIndex(({ start }) => start > opener(['for']))
  return {
    head: parts.findLastIndex(
      ({ kind, text, start }) => start < mainEnd && (kind === 'han' || (kind === 'word' && text.length > 1)),
    ),
    targetFrom: targetFrom < 0 ? parts.length : targetFrom,
  }
}

/** Works out what each part of a query may mean, given the words that the catalogue has. */
export function readQuery(typed: string, lexicon: Lexicon): Query {
  const text = normalize(typed.slice(0, MAX_QUERY_CHARACTERS))
  const tokens = tokenize(text)
  const meaningful = tokens.filter(({ kind }) => kind !== 'break' && kind !== 'times')
  const telling = meaningful.filter((token) => !STOP_WORDS.has(token.text))
  // "for" alone may be the start of "forklift".
  const parts = (telling.length > 0 ? telling : meaningful).slice(0, MAX_PARTS)
  const written = (token: Token): string => text.slice(token.start, token.end)

  const senses: Sense[] = []
  const offer = (first: Token, last: Token, guesses: Guess[]): void => {
    const from = parts.findIndex(({ start }) => start >= first.start)
    const to = parts.findLastIndex(({ start }) => start <= last.start)
    const possible = guesses.filter(({ terms }) => terms.every((term) => lexicon.vocabulary.count(term) > 0))
    if (from >= 0 && from <= to) senses.push(...possible.map((one) => ({ ...one, from, to })))
  }

  const codes = findCodes(text, tokens)
  for (const code of codes) {
    const inside = meaningful.filter(({ start }) => start >= code.start && start < code.end)
    const longer = code.text.length > 2 ? lexicon.vocabulary.completions(code.text, 10) : []
    if (inside.length > 0)
      offer(inside[0]!, inside.at(-1)!, [guess(1.2, code.text), ...longer.map((term) => guess(1, term))])
  }

  parts.forEach((part, index) => {
    const unfinished = part.end === text.length
    const [before, after] = [parts[index - 1], parts[index + 1]]
    if (part.kind === 'word') {
      const isFragment = part.text.length < 4 && codes.some(({ start, end }) => part.start >= start && part.end < end)
      offer(part, part, isFragment ? [guess(1, part.text)] : wordGuesses(part.text, written(part), unfinished, lexicon))
    } else if (part.kind === 'han') {
      const alone = before?.kind !== 'han' && after?.kind !== 'han'
      offer(part, part, [guess(alone ? 1 : LONE_WEIGHT, part.text)])
      if (after?.kind === 'han') offer(part, after, [guess(1, part.text, after.text)])
    } else {
      const position = tokens.indexOf(part)
      const sides = sidesAt(tokens, position)
      if (sides) offer(...sides, sizeGuesses(sides))
      const share = sides || sidesAt(tokens, position - 2) ? LONE_WEIGHT : 1
      offer(
        part,
        part,
        numberGuesses(part, unfinished, lexicon).map(({ terms, weight }) => guess(weight * share, ...terms)),
      )
    }
    for (let length = 1; length <= LONGEST_SYNONYM && index + length <= parts.length; length++) {
      const phrase = parts.slice(index, index + length)
      offer(
        part,
        phrase.at(-1)!,
        synonymsOf(phrase.map((one) => one.text)).map((terms) =>
          guess(SYNONYM_WEIGHT + (length > 1 ? 0.1 : 0), ...terms),
        ),
      )
    }
  })

  meaningful.forEach((first, index) => {
    for (const length of [2, 3]) {
      const run = meaningful.slice(index, index + length)
      if (run.length < length || run.some(({ kind }) => kind === 'han')) continue
      if (run.some(({ kind }) => kind === 'word')) offer(first, run.at(-1)!, joinedGuesses(run.map(written), lexicon))
    }
    // Pinyin typed with spaces: "da yin zhi".
    const isSyllable = (token?: Token): boolean => token?.kind === 'word' && lexicon.pinyin.isSyllable(written(token))
    if (!isSyllable(first) || isSyllable(meaningful[index - 1])) return
    const end = meaningful.findIndex((token, at) => at > index && !isSyllable(token))
    const run = meaningful.slice(index, end < 0 ? undefined : end)
    if (run.length > 1)
      offer(
        first,
        run.at(-1)!,
        lexicon.pinyin.read(run.map(written).join('')).map(({ terms, weight }) => guess(weight + 0.1, ...terms)),
      )
  })

  return { parts, senses, ...findHead(tokens, parts) }
}
