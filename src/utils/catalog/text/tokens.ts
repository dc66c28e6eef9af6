import { isHan, singular } from './normalize'
import { PACK, unitNamed, type Unit } from './units'

export interface Token {
  /** A `times` joins two sides of a size. A `break` is punctuation that ends a phrase. */
  kind: 'word' | 'han' | 'number' | 'times' | 'break'
  /** A word in the singular, one Chinese character, or a number in decimals: "1-1/2" is "1.5". */
  text: string
  unit: Unit | null
  start: number
  end: number
}

// "8 1/2" is one number, but not in "4x8 1/2". Nor is the cable size "12/2" a fraction.
const WHOLE_PART = /(\d{1,3})(?:-|(?<![\dx*]\d{1,3}) |(?<=(?:^|[^\dx*])\d{2,3}) )/
const FRACTION = /(1(?=\/2)|[12](?=\/3)|[13](?=\/4)|[1357](?=\/8)|\d{1,2}(?=\/\d\d))\/(2|3|4|8|16|32|64)(?![\d/])/
const DECIMAL = /(\d+(?:\.\d+)?|(?<![a-z\d.])\.\d+)/
const OTHER = /[a-z]+|\p{sc=Han}|(?:(?!\p{sc=Han})\p{L})+|[*(),;:]| - /u
const PIECE = new RegExp(`(?:${WHOLE_PART.source})?${FRACTION.source}|${DECIMAL.source}|${OTHER.source}`, 'gu')

const UNIT_AHEAD =
  /[ .-]{0,2}(?:((?:sq|square|cu|cubic|fl)\.? ?(?:ft|feet|foot|oz)\b|[a-z]+|["'°])|(?!口罩)(\p{sc=Han}{1,2}))/uy
const SIDE_AHEAD = /\.? ?[whdl]\b(?![/-])\.?/y
/** The letters that make the number after them part of a model number: "N95", "EL-334". */
const MODEL_PREFIX = /(?<=(?<![a-z])(?!x\d)[a-z]{1,3}-?)(?<![\d"'](?:ft|in|mm|cm|m)x)/y
/** Units that are also names of goods, and so stay words: "6-Outlet Strip", "1/2 sheet rock". */
const NOUN_UNIT = /^(?:port|outlet|sheet|ply|gauge)s?$/

function at(pattern: RegExp, text: string, position: number): RegExpExecArray | null {
  pattern.lastIndex = position
  return pattern.exec(text)
}

/** Attaches the unit that follows a number, as in "12 ft.", "5-gal", '3/4"', "4ftx8ft" and "500毫升". */
function readUnit(number: Token, text: string): void {
  const [ahead, latin, han] = at(UNIT_AHEAD, text, number.end) ?? []
  if (!ahead || at(MODEL_PREFIX, text, number.start)) return
  const written = latin ?? han!
  const unitOf = (spelling: string): Unit | undefined => unitNamed(spelling.replace(/[. ]/g, ''))
  const spelling = [written, han ? written[0]! : written.replace(/x$/, '')].find(unitOf)
  if (!spelling) return

  const unit = unitOf(spelling)!
  const end = number.end + ahead.length - written.length + spelling.length
  const next = text.slice(end, end + 2)
  // None of "3-in-1", "15m20" and "5卷尺" holds a measure.
  if (/^-?\d/.test(next) && /^(in|[a-z])$/.test(spelling)) return
  // Ratings are round, unlike the model number 9501V.
  if (/^[a-z]$/.test(spelling) && /^\d{3,}[1-9]$/.test(number.text)) return
  if (han && unit.dimension === PACK && isHan(next) && !/^[装每入一包盒箱袋]/.test(next)) return
  number.unit = unit
  if (NOUN_UNIT.test(spelling)) return
  number.end = end + (unit.dimension === 'length' ? (at(SIDE_AHEAD, text, end)?.[0].length ?? 0) : 0)
}

function numberIn([written, whole, above, below]: RegExpExecArray): string {
  if (below) return String(Math.round((Number(whole ?? 0) + Number(above) / Number(below)) * 1000) / 1000)
  return written.includes('.') ? String(Number(written)) : written
}

/** Splits normalised text. Letters and digits always part, so "4x8wood" reads like "4 x 8 wood". */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = []

  for (let piece = at(PIECE, text, 0); piece; piece = at(PIECE, text, tokens.at(-1)!.end)) {
    const written = piece[0]
    const token: Token = { kind: 'word', text: written, unit: null, start: piece.index, end: PIECE.lastIndex }
    const afterNumber = tokens.at(-1)?.kind === 'number'
    if (piece[3] ?? piece[4]) {
      token.kind = 'number'
      token.text = numberIn(piece)
      readUnit(token, text)
    } else if (isHan(written)) token.kind = 'han'
    else if (afterNumber && /^(x|by|\*)$/.test(written) && /^ ?\.?\d/.test(text.slice(token.end, token.end + 3)))
      token.kind = 'times'
    else if (/^[ *(),;:]/.test(written)) token.kind = 'break'
    else token.text = singular(written)
    tokens.push(token)
  }
  return tokens
}
