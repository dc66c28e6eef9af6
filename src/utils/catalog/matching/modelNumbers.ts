import { distance } from 'fastest-levenshtein'
import type { Profile } from './profile'

/** How a code turns up in another listing: as it is, with more after it ("dscw120" in "dscw120p"), or as something fitted. */
type Presence = 'whole' | 'extended' | 'fitted' | 'absent'

/** From 0 to 1: how unlikely it is that other goods share this code by chance. */
function strengthOf(code: string): number {
  const length = /\d/.test(code) ? code.length : code.length / 2
  return Math.max(0, Math.min(1, (length - 2) / 4))
}

function presenceOf(code: string, { flat, edges, ownEnd, fittedEnd, codes }: Profile): Presence {
  // Spreadsheets drop leading zeros, and wholesalers put their own letters in front: "08563", "8563", "smd8563".
  const core = code.replace(/^0+(?=.{4})/, '')
  let presence: Presence = 'absent'
  for (let start = flat.indexOf(core); start >= 0; start = flat.indexOf(core, start + 1)) {
    const end = start + core.length
    if (!edges.includes(start) && (code.length < 5 || /^[1-9]\d/.test(flat.slice(start - 1, start + 1)))) continue
    if (start >= ownEnd && presence !== 'absent') break
    // Prose names other models too, so it counts only for a listing that has no number of its own.
    if (start >= fittedEnd && codes.length > 0) break
    if (edges.includes(end)) return start >= ownEnd && start < fittedEnd ? 'fitted' : 'whole'
    if (start < ownEnd && !/^\d\d/.test(flat.slice(end - 1, end + 1))) presence = 'extended'
  }
  return presence
}

function digitsOf(code: string): string {
  return code.replace(/\D+0*|^0+/g, '')
}

/** Short codes that differ only in their digits, such as the ratings C16 and C32. */
function areSiblings(one: string, other: string): boolean {
  const letters = (code: string): string => code.replace(/\d+/g, '#')
  return Math.max(one.length, other.length) <= 5 && /[a-z]/.test(one) && letters(one) === letters(other)
}

function shapeOf(code: string): string {
  return /^\d+$/.test(code) ? String(code.length) : code.slice(0, 2)
}

/** Whether "bk" may be short for "blk". */
function abbreviates(one: string, other: string): boolean {
  return one[0] === other[0] && distance(one, other) === Math.abs(one.length - other.length)
}

/** Related goods have codes that are nearly alike. Other digits mean other goods more surely than other letters do. */
function nearMisses(onLeft: string[], onRight: string[]) {
  const near = { otherDigits: 0, otherLetters: 0, otherEnding: 0, shortenedEnding: 0 }
  const kindOf = (one: string, other: string): keyof typeof near => {
    if (digitsOf(one) !== digitsOf(other)) return 'otherDigits'
    const stem = one.replace(/[a-z]+$/, '')
    if (stem !== other.replace(/[a-z]+$/, '')) return 'otherLetters'
    return abbreviates(one.slice(stem.length), other.slice(stem.length)) ? 'shortenedEnding' : 'otherEnding'
  }
  for (const one of onLeft) {
    for (const other of onRight) {
      const likeness = 1 - distance(one, other) / Math.max(one.length, other.length)
      if (likeness >= 0.5) near[kindOf(one, other)] = Math.max(near[kindOf(one, other)], likeness)
    }
  }
  return near
}

/** Each figure is from 0 to 1. */
export function compareModelNumbers(left: Profile, right: Profile) {
  const found = { whole: 0, extended: 0, fitted: 0, fitsOther: 0, declared: 0, longest: 0 }
  const search = (one: Profile, other: Profile): string[] => {
    for (const code of one.fittedCodes)
      if (presenceOf(code, other) === 'fitted') found.fitted = Math.max(found.fitted, strengthOf(code))
    return one.codes.filter((code) => {
      const presence = presenceOf(code, other)
      if (presence === 'absent') return true
      const signal = presence === 'fitted' ? 'fitsOther' : presence
      found[signal] = Math.max(found[signal], strengthOf(code))
      if (presence === 'whole' && code === one.model) found.declared = Math.max(found.declared, strengthOf(code))
      if (presence === 'whole') found.longest = Math.max(found.longest, Math.min(1, code.length / 12))
      return false
    })
  }
  const [onLeft, onRight] = [search(left, right), search(right, left)]

  const unfitted = (one: Profile, other: Profile): boolean => one.fittedCodes.some((code) => !other.flat.includes(code))
  const fitsLacking = Number(unfitted(left, right)) + Number(unfitted(right, left))
  const strongest = (codes: string[]): number => Math.max(0, ...codes.map(strengthOf))
  const declaredMissing = Number(onLeft.includes(left.model)) + Number(onRight.includes(right.model))
  return {
    ...found,
    extended: Math.max(0, found.extended - found.whole),
    ...nearMisses(onLeft, onRight),
    fitsMore: Number(fitsLacking === 1),
    fitsOpposed: Number(fitsLacking === 2),
    fitsOther: found.whole > 0 ? 0 : found.fitsOther,
    sibling: Number(onLeft.some((one) => onRight.some((other) => areSiblings(one, other)))),
    bothDeclared: left.model === right.model ? strengthOf(left.model) : 0,
    oneDeclaredMissing: Number(declaredMissing === 1),
    bothDeclaredMissing: Number(declaredMissing === 2),
    anyWhole: Number(found.whole > 0),
    // One shop's stock number beside another's model number contradicts less than two numbers of one kind.
    missingOfOneKind: Number(onLeft.some((one) => onRight.some((other) => shapeOf(one) === shapeOf(other)))),
    missingOnOneSide: Math.max(strongest(onLeft), strongest(onRight)),
    missingOnBothSides: Math.min(strongest(onLeft), strongest(onRight)),
  }
}
