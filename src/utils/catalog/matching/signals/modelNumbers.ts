import type { Profile } from '../profile'

/** How a code turns up in another listing: as it is, with more after it ("dscw120" in "dscw120p"), or as something fitted. */
type Presence = 'whole' | 'extended' | 'fitted' | 'absent'

/** Each is the strength of the most telling code that turns up so, unless it says otherwise. */
export type ModelSignals = {
  whole: number
  extended: number
  /** 1 if any code at all turns up whole. */
  anyWhole: number
  /** The length of the longest that does, where 12 characters is 1. */
  longest: number
  /** One listing's model field turns up in the other; both fields hold one number; both are equal in full. */
  declared: number
  bothDeclared: number
  sameField: number
  /** Both fit the same model; one fits the other. */
  fitted: number
  fitsOther: number
}

/** From 0 to 1: how unlikely it is that other goods share this code by chance. */
export function strengthOf(code: string): number {
  // A word, with or without a generation's digit, names a whole series.
  const length = /^(?:[a-z]+|[a-z]{4,}\d)$/.test(code) ? code.length / 2 : code.length
  return Math.max(0, Math.min(1, (length - 2) / 4))
}

function presenceOf(code: string, { flat, edges, ownEnd, fittedEnd, codes }: Profile): Presence {
  // Spreadsheets drop leading zeros, and wholesalers put their own letters in front: "08563", "8563", "smd8563".
  const core = code[0] === '0' ? code.replace(/^0+(?=.{4})/, '') : code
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

/** What the model numbers say for a match, and each side's codes that the other lacks. */
export function compareModelNumbers(
  left: Profile,
  right: Profile,
): { model: ModelSignals; unshared: [string[], string[]] } {
  const model: ModelSignals = {
    whole: 0,
    extended: 0,
    anyWhole: 0,
    longest: 0,
    declared: 0,
    bothDeclared: left.model === right.model ? strengthOf(left.model) : 0,
    sameField: Number(left.modelField.length > 2 && left.modelField === right.modelField),
    fitted: 0,
    fitsOther: 0,
  }
  const note = (signal: keyof ModelSignals, value: number): void => {
    model[signal] = Math.max(model[signal], value)
  }
  const lookFor = (one: Profile, other: Profile): string[] => {
    for (const code of one.fittedCodes) if (presenceOf(code, other) === 'fitted') note('fitted', strengthOf(code))
    return one.codes.filter((code) => {
      const presence = presenceOf(code, other)
      if (presence === 'absent') return true
      note(presence === 'fitted' ? 'fitsOther' : presence, strengthOf(code))
      if (presence === 'whole') note('longest', Math.min(1, code.length / 12))
      if (presence === 'whole' && code === one.model) note('declared', strengthOf(code))
      return false
    })
  }
  const unshared: [string[], string[]] = [lookFor(left, right), lookFor(right, left)]
  model.anyWhole = Number(model.whole > 0)
  model.extended = Math.max(0, model.extended - model.whole)
  model.fitsOther *= 1 - model.anyWhole
  return { model, unshared }
}
