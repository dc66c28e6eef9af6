import { compact, isHan } from '../text/normalize'
import { PACK } from '../text/units'
import { compareModelNumbers } from './modelNumbers'
import type { Profile } from './profile'
import { COLOUR, compareTraits, SIDES, type TraitComparison } from './traits'

/** Whether a word turns up in a listing, also run together, split or cut short: "wifi", "wi-fi", "adapt". */
function mentions(profile: Profile, word: string): boolean {
  if (word.length < 4 && !isHan(word)) return profile.words.includes(word)
  return profile.flat.includes(word.length > 6 ? word.slice(0, -2) : word)
}

/** A Chinese character counts as half a word, and not at all if a pair that was found holds it: word order makes new pairs. */
function countMissing(missing: string[], words: string[]): number {
  const pairs = missing.filter(isHan)
  if (pairs.length === 0) return missing.length
  const found = words.filter((word) => !missing.includes(word)).join('')
  const characters = new Set([...pairs.join('')].filter((character) => !found.includes(character)))
  return missing.length - pairs.length + Math.ceil(characters.size / 2)
}

function compareWords(left: Profile, right: Profile) {
  const side = (one: Profile, other: Profile) => {
    const missing = one.words.filter(
      (word) => !mentions(other, word) && !one.brands.some((brand) => brand.includes(word)),
    )
    const count = countMissing(missing, one.words)
    return { missing: count, covered: 1 - count / Math.max(1, countMissing(one.words, one.words)) }
  }
  const [one, other] = [side(left, right), side(right, left)]
  const saysAll = (source: Profile, target: Profile): boolean =>
    source.words.every(
      (word) =>
        isHan(word) || target.words.includes(word) || target.flat.includes(word) || source.brands.includes(word),
    )
  const fewerMissing = Math.min(one.missing, other.missing)
  return {
    bestCovered: Math.max(one.covered, other.covered),
    leastCovered: Math.min(one.covered, other.covered),
    wordsOpposed: Math.min(1, fewerMissing),
    wordsMissing: Math.min(1, fewerMissing / 4),
    sameWords: Number(one.missing + other.missing === 0 && saysAll(left, right) && saysAll(right, left)),
    fewWords: 1 / Math.max(1, Math.min(left.words.length, right.words.length)),
  }
}

function compareNumbers(left: Profile, right: Profile, { sharedAmounts }: TraitComparison) {
  const missing = (one: Profile, other: Profile): number =>
    one.numbers.filter((number) => !other.mentionedNumbers.includes(number) && !sharedAmounts.includes(number)).length
  const [onLeft, onRight] = [missing(left, right), missing(right, left)]
  return {
    numbersOpposed: Math.min(1, onLeft, onRight),
    numbersMissing: Math.min(1, (onLeft + onRight) / 4),
    numbersShared: Math.min(1, Math.min(left.numbers.length - onLeft, right.numbers.length - onRight) / 3),
  }
}

function compareBrands(left: Profile, right: Profile) {
  const names = (one: Profile, other: Profile): boolean =>
    one.brands.some((brand) => other.flat.includes(compact(brand.split(' ')[0]!)))
  const sameBrand = names(left, right) || names(right, left)
  // A Chinese name and a Latin one may well be the same maker's.
  const comparable = left.brands.some((one) => right.brands.some((other) => isHan(one) === isHan(other)))
  const opens = (one: Profile, other: Profile): boolean => mentions(other, one.words[0] ?? '')
  return {
    sameBrand: Number(sameBrand),
    otherBrand: Number(comparable && !sameBrand),
    otherOpening: Number(!sameBrand && !opens(left, right) && !opens(right, left)),
  }
}

function comparePrices({ unitPrice: left }: Profile, { unitPrice: right }: Profile) {
  if (!left || !right) return { priceGap: 0, priceClose: 0, priceUnknown: 1 }
  const gap = Math.abs(Math.log(left / right))
  return { priceGap: Math.min(1, gap / 1.5), priceClose: Math.max(0, 1 - gap / 0.2), priceUnknown: 0 }
}

/** Listings give different ones of a thing's several lengths. */
const LOOSELY_STATED = ['length', SIDES]

function isSize(dimension: string): boolean {
  return dimension !== COLOUR && dimension !== PACK
}

function traitSignals({ shared, opposed, oneSided }: TraitComparison) {
  return {
    sameColour: Number(shared.includes(COLOUR)),
    otherColour: Number(opposed.includes(COLOUR)),
    onlyOtherColour: Number(opposed.includes(COLOUR) && !shared.includes(COLOUR)),
    colourOnOneSide: Number(oneSided.includes(COLOUR)),
    sameSize: Number(shared.some(isSize)),
    otherSize: Number(opposed.some(isSize)),
    sizeOnOneSide: Number(oneSided.some(isSize)),
    onlyOtherSize: Number(
      opposed.some(
        (dimension) => isSize(dimension) && !LOOSELY_STATED.includes(dimension) && !shared.includes(dimension),
      ),
    ),
    otherPack: Number(opposed.includes(PACK)),
    packOnOneSide: Number(oneSided.includes(PACK)),
  }
}

/** Everything that speaks for or against two listings being the same goods. Symmetric; each signal is from 0 to 1. */
export function evidenceOf(left: Profile, right: Profile) {
  const traits = compareTraits(left, right)
  const signals = {
    ...compareModelNumbers(left, right),
    ...compareWords(left, right),
    ...compareNumbers(left, right, traits),
    ...compareBrands(left, right),
    ...comparePrices(left, right),
    ...traitSignals(traits),
    fitsOnOneSide: Number(left.fitsSomething !== right.fitsSomething),
    substitute: Number(left.substitute !== right.substitute),
    accessory: Number(
      left.accessories.some((name) => !right.flat.includes(name)) ||
        right.accessories.some((name) => !left.flat.includes(name)),
    ),
  }
  const { wordsOpposed, numbersOpposed, missingOfOneKind, anyWhole, sameBrand, leastCovered } = signals
  const unopposed = Number(!wordsOpposed && !numbersOpposed && !missingOfOneKind && traits.opposed.length === 0)
  return {
    ...signals,
    unopposed,
    unopposedAndAlike: unopposed * leastCovered,
    brandedCode: anyWhole * sameBrand * (1 - missingOfOneKind),
    // Wording matters less once a model number agrees.
    alikeWithoutCode: (1 - signals.whole) * leastCovered,
  }
}

export type Evidence = ReturnType<typeof evidenceOf>
