import { isHan, singular } from './normalize'
import { unitNamed, type Unit } from './units'

export interface Token {
  /** A `times` joins two sides of a size. A `break` is punctuation that ends a phrase. */
  kind: 'word' | 'han' | 'number' | 'times' | 'break'
  /** A word in the singular, one Chinese character, or a number in decimals: "1-1/2" is "1.5". */
  text: string
  unit: Unit | null
  start: number
  end: number
}

const FRACTION = /(?:(\d{1,3})[- ])?(\d{1,2})\/(2|3|4|8|16|32|64)(?![\d/])/
const PIECE = new RegExp(
  `${FRACTION.source}|(\\d+(?:\\.\\d+)?|(?<![a-z\\d.])\\.\\d+)|[a-z]+|\\p{sc=Han}|(?:(?!\\p{sc=Han})\\p{L})+|[*(),;:]| - `,
  'gu',
)
const UNIT_AHEAD =
  /[ .-]{0,2}(?:((?:sq|square|cu|cubic|fl)\.? ?(?:ft|feet|foot|oz)\b|[a-z]+|["'°])|(\p{sc=Han}{1,2}))/uy
const SIDE_AHEAD = /\.? ?[whdl]\b(?![/-])\.?/y

function at(pattern: RegExp, text: string, position: number): RegExpExecArray | null {
  pattern.lastIndex = position
  return pattern.exec(text)
}

/** Attaches the unit that follows a number, as in "12 ft.", "5-gal", '3/4"', "4ftx8ft" and "500毫升". */
function readUnit(number: Token, text: string): void {
  const [ahead, latin, han] = at(UNIT_AHEAD, text, number.end) ?? []
  if (!ahead) return
  const written = latin ?? han!
  const spelling = [written, han ? written[0]! : written.replace(/x$/, '')].find((one) =>
    unitNamed(one.replace(/[. ]/g, '')),
  )
  if (!spelling) return
  const end = number.end + ahead.length - written.length + spelling.length
  // Neither "3-in-1" nor the middle of "a15m20" is a measure, and the 包 of "5包邮" is rare enough to ignore.
  if (/^-?\d/.test(text.slice(end, end + 2)) && /^(in|[a-z])$/.test(spelling)) return
  number.unit = unitNamed(spelling.replace(/[. ]/g, ''))!
  number.end = end + (number.unit.dimension === 'length' ? (at(SIDE_AHEAD, text, end)?.[0].length ?? 0) : 0)
}

function numberIn([written, whole, above, below]: RegExpExecArray): string {
  if (below) return String(Number(whole ?? 0) + Math.round((Number(above) / Number(below)) * 1000) / 1000)
  return written.includes('.') ? String(Number(written)) : written
}

/** Splits normalised text. Letters and digits always part, so "4x8wood" reads like "4 x 8 wood". */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = []
  let position = 0
  for (let piece = at(PIECE, text, 0); piece; piece = at(PIECE, text, position)) {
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
    position = token.end
  }
  return tokens
}
