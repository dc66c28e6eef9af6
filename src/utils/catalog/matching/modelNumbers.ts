import { distance } from 'fastest-levenshtein'
import type { Profile } from './profile'

/** How a code turns up in another listing: as it is, with more after it ("dscw120" in "dscw120p"), or as something fitted. */
type Presence = 'whole' | 'extended' | 'fitted' | 'absent'

/** From 0 to 1: how unlikely it is that other goods share this code by chance. */
function strengthOf(code: string): number {
  const length = /\d/.test(code) ? code.length : code.length / 2
  return Math.max(0, Math.min(1, (length - 2) / 4))
}

function presenceOf(code: string, { flat, edges, ownLength }: Profile): Presence {
  // Spreadsheets drop leading zeros, and wholesalers put their own letters in front: "08563", "8563", "smd8563".
  const core = code.replace(/^0+(?=.{3})/, '')
  let presence: Presence = 'absent'
  for (let start = flat.indexOf(core); start >= 0; start = flat.indexOf(core, start + 1)) {
    const end = start + core.length
    if (!edges.includes(start) && (code.length < 5 || /^[1-9]\d/.test(flat.slice(start - 1, start + 1)))) continue
    if (start >= ownLength) return presence === 'absent' && edges.includes(end) ? 'fitted' : presence
    if (edges.includes(end)) return 'whole'
    if (!/^\d\d/.test(flat.slice(end - 1, end + 1))) presence = 'extended'
  }
  return presence
}

function digitsOf(code: string): string {
  return code.replace(/\D+0*|^0+/g, '')
}

function shapeOf(code: string): string {
  return /^\d+$/.test(code) ? String(code.length) : code.slice(0, 2)
}

/** Each figure is from 0 to 1. */
export function compareModelNumbers(left: Profile, right: Profile) {
  const found = { whole: 0, extended: 0, fitted: 0, declared: 0, longest: 0 }
  const search = (one: Profile, other: Profile): string[] => {
    for (const code of one.fittedCodes)
      if (presenceOf(code, other) !== 'absent') found.fitted = Math.max(found.fitted, strengthOf(code))
    const presences = one.codes.map((code) => presenceOf(code, other))
    const present = one.codes.filter((_, index) => presences[index] !== 'absent')
    one.codes.forEach((code, index) => {
      const presence = presences[index]!
      if (presence === 'absent') return
      found[presence] = Math.max(found[presence], strengthOf(code))
      if (presence === 'whole' && code === one.model) found.declared = Math.max(found.declared, strengthOf(code))
      if (presence === 'whole') found.longest = Math.max(found.longest, Math.min(1, code.length / 12))
    })
    return one.codes.filter((code) => !present.includes(code))
  }
  const [onLeft, onRight] = [search(left, right), search(right, left)]

  // Siblings have codes that are nearly alike. Other digits mean other goods more surely than other letters do.
  const near = { otherDigits: 0, otherLetters: 0, otherEnding: 0 }
  for (const one of onLeft) {
    for (const other of onRight) {
      const likeness = 1 - distance(one, other) / Math.max(one.length, other.length)
      if (likeness < 0.5) continue
      const stem = (code: string): string => code.replace(/[a-z]+$/, '')
      const kind =
        digitsOf(one) !== digitsOf(other) ? 'otherDigits' : stem(one) === stem(other) ? 'otherEnding' : 'otherLetters'
      near[kind] = Math.max(near[kind], likeness)
    }
  }

  const strongest = (codes: string[]): number => Math.max(0, ...codes.map(strengthOf))
  const declaredMissing = Number(onLeft.includes(left.model)) + Number(onRight.includes(right.model))
  return {
    ...found,
    extended: Math.max(0, found.extended - found.whole),
    ...near,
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
