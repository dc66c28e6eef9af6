import { distance } from 'fastest-levenshtein'
import type { Profile } from '../profile'
import { strengthOf } from './modelNumbers'

/** How alike two codes are that differ in this way. Other digits mean other goods more surely than other letters do. */
type NearMiss = 'otherDigits' | 'otherLetters' | 'otherEnding' | 'shortenedEnding'

export type UnsharedSignals = Record<NearMiss, number> & {
  /** The strength of a code that the other side lacks. */
  onOneSide: number
  onBothSides: number
  oneDeclared: number
  bothDeclared: number
  /** One shop's stock number beside another's model number contradicts less than two numbers of one kind. */
  ofOneKind: number
  /** Short codes that differ only in their digits, such as the ratings C16 and C32. */
  siblings: number
  /** One side, or each, fits a model that the other does not name. */
  fitsMore: number
  fitsOpposed: number
}

function nearMissOf(one: string, other: string): NearMiss {
  const digits = (code: string): string => code.replace(/\D+0*|^0+/g, '')
  const stem = (code: string): string => code.replace(/[a-z]+$/, '')
  if (digits(one) !== digits(other)) return 'otherDigits'
  if (stem(one) !== stem(other)) return 'otherLetters'
  // As "bk" is short for "blk".
  const at = stem(one).length
  const isShortened = one[at] === other[at] && distance(one, other) === Math.abs(one.length - other.length)
  return isShortened ? 'shortenedEnding' : 'otherEnding'
}

function areSiblings(one: string, other: string): boolean {
  const letters = (code: string): string => code.replace(/\d+/g, '#')
  return Math.max(one.length, other.length) <= 5 && /[a-z]/.test(one) && letters(one) === letters(other)
}

function shapeOf(code: string): string {
  return /^\d+$/.test(code) ? String(code.length) : code.slice(0, 2)
}

/** What the codes that only one listing has say against a match. */
export function compareUnshared(
  left: Profile,
  right: Profile,
  [onLeft, onRight]: [string[], string[]],
): UnsharedSignals {
  const strongest = (codes: string[]): number => codes.reduce((most, code) => Math.max(most, strengthOf(code)), 0)
  const fitsMore = (one: Profile, other: Profile): number =>
    Number(one.fittedCodes.some((code) => !other.flat.includes(code)))
  const declared = Number(onLeft.includes(left.model)) + Number(onRight.includes(right.model))
  const fitting = fitsMore(left, right) + fitsMore(right, left)
  const signals: UnsharedSignals = {
    onOneSide: Math.max(strongest(onLeft), strongest(onRight)),
    onBothSides: Math.min(strongest(onLeft), strongest(onRight)),
    oneDeclared: Number(declared === 1),
    bothDeclared: Number(declared === 2),
    fitsMore: Number(fitting === 1),
    fitsOpposed: Number(fitting === 2),
    ofOneKind: 0,
    siblings: 0,
    otherDigits: 0,
    otherLetters: 0,
    otherEnding: 0,
    shortenedEnding: 0,
  }
  for (const one of onLeft) {
    for (const other of onRight) {
      if (shapeOf(one) === shapeOf(other)) signals.ofOneKind = 1
      if (areSiblings(one, other)) signals.siblings = 1
      const likeness = 1 - distance(one, other) / Math.max(one.length, other.length)
      const kind = likeness >= 0.5 && nearMissOf(one, other)
      if (kind) signals[kind] = Math.max(signals[kind], likeness)
    }
  }
  return signals
}
