import { compact, isHan } from '../../text/normalize'
import type { Profile } from '../profile'

export type WordSignals = {
  /** The share of one name's words that the other has: the higher of the two, and the lower. */
  bestCovered: number
  leastCovered: number
  /** Each side has a word that the other lacks; and how many, where four is 1. */
  opposed: number
  missing: number
  same: number
  few: number
  /** Only one side is a substitute, names an accessory or edition, or says what it fits. */
  substitute: number
  accessory: number
  fits: number
}

export type BrandSignals = {
  same: number
  other: number
  /** Neither name's first word is in the other. */
  otherOpening: number
}

function contains(profile: Profile, word: string): boolean {
  return profile.words.includes(word) || ((word.length > 3 || isHan(word)) && profile.flat.includes(word))
}

/** Also with another ending: "adapter" and "adaptor". */
function mentions(profile: Profile, word: string): boolean {
  return contains(profile, word) || (word.length > 6 && profile.flat.includes(word.slice(0, -2)))
}

/** A Chinese character counts as half a word, and not at all if a pair that was found holds it: word order makes new pairs. */
function countWords(words: string[], found: string[]): number {
  const pairs = words.filter(isHan)
  if (pairs.length === 0) return words.length
  const known = found.join('')
  let unknown = ''
  for (const pair of pairs)
    for (const character of pair) if (!known.includes(character) && !unknown.includes(character)) unknown += character
  return words.length - pairs.length + Math.ceil(unknown.length / 2)
}

function coverage(one: Profile, other: Profile): { missing: number; covered: number; exactly: boolean } {
  const found: string[] = []
  const lacking: string[] = []
  const isBrand = (word: string): boolean => one.brands.some((brand) => brand.includes(word))
  for (const word of one.words) (mentions(other, word) || isBrand(word) ? found : lacking).push(word)
  const missing = countWords(lacking, found)
  return {
    missing,
    covered: missing === 0 ? 1 : 1 - missing / countWords(one.words, []),
    // A staple is no stapler.
    exactly: missing === 0 && found.every((word) => contains(other, word) || isBrand(word)),
  }
}

export function compareWords(left: Profile, right: Profile): WordSignals {
  const [one, other] = [coverage(left, right), coverage(right, left)]
  const fewerMissing = Math.min(one.missing, other.missing)
  const adds = (source: Profile, target: Profile): boolean =>
    source.accessories.some((name) => !target.flat.includes(name))
  return {
    bestCovered: Math.max(one.covered, other.covered),
    leastCovered: Math.min(one.covered, other.covered),
    opposed: Math.min(1, fewerMissing),
    missing: Math.min(1, fewerMissing / 4),
    same: Number(one.exactly && other.exactly),
    few: 1 / Math.max(1, Math.min(left.words.length, right.words.length)),
    substitute: Number(left.substitute !== right.substitute),
    accessory: Number(adds(left, right) || adds(right, left)),
    fits: Number(left.fitsSomething !== right.fitsSomething),
  }
}

export function compareBrands(left: Profile, right: Profile): BrandSignals {
  const names = (one: Profile, other: Profile): boolean =>
    one.brands.some((brand) => other.flat.includes(compact(brand.split(' ')[0]!)))
  const opens = (one: Profile, other: Profile): boolean => mentions(other, one.words[0] ?? '')
  const same = names(left, right) || names(right, left)
  // A Chinese name and a Latin one may well be the same maker's.
  const comparable = left.brands.some((one) => right.brands.some((other) => isHan(one) === isHan(other)))
  return {
    same: Number(same),
    other: Number(comparable && !same),
    otherOpening: Number(!same && !opens(left, right) && !opens(right, left)),
  }
}
