import { MAX_QUANTITY } from '../limits'
import { parseCount } from './parseCount'

export const MAX_PASTED_CHARACTERS = 20_000

export interface PastedEntry {
  /** Upper case, as product codes are. */
  code: string
  quantity: number | null
}

export interface PastedList {
  /** One for each code, with repeats added up. */
  entries: PastedEntry[]
  /** The rows that could mean more than one thing, or nothing. */
  unreadable: string[]
}

const CODE_HEADING = /^(?:(?:product|item) ?)?(?:code|sku)$|^(?:商品|物料|产品)?(?:编码|编号|代码|货号)$/i
const QUANTITY_HEADING = /^(?:qty\.?|quantity|count|(?:采购|订购)?数量)$/i
const OTHER_NUMBER_HEADING = /price|amount|total|cost|^(?:no\.?|#)$|价|金额|序号/i
const CODE = /^(?=.*[A-Z\d])[\w./-]{2,40}$/i
/** "5", "x5", "5x", "5.0", "5个", "5pcs". */
const QUANTITY = /^x?([\d,]+)(?:\.0+)?(?:x|pcs?|ea|\p{Script=Han}{1,2})?$/iu
/** "2万" and "2 dozen" are not 2. */
const MULTIPLIER = /\d ?(?:[十百千万打]|(?:k|dozens?|doz|hundred|thousand)\b)/i
const LIST_MARK = /^(?:[-•·*]\s+|\d{1,3}(?:[.)]\s+|[、)]\s*))/

function cellsOf(row: string, separator: RegExp): string[] {
  return row.split(separator).map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'))
}

// A comma between digit groups, as in "1,200", is not a separator; the comma in "BG101,200" is.
const COLUMN_BREAK = /[\t;|]|(?<!(?:^|[\s,;"x×*:])\d{1,3}),|,(?!\d{3}(?!\d))/i
const WORD_BREAK = new RegExp(`[\\s:=×*、]|${COLUMN_BREAK.source}`, 'i')

function quantityOf(cell: string): number | null {
  if (MULTIPLIER.test(cell)) return null
  const count = parseCount(QUANTITY.exec(cell.replaceAll(' ', ''))?.[1] ?? '')
  return count && count <= MAX_QUANTITY ? count : null
}

function entryOf(code: string | undefined, quantityCell: string | undefined): PastedEntry | null {
  if (!code || !CODE.test(code)) return null
  const quantity = quantityCell ? quantityOf(quantityCell) : null
  return quantityCell && quantity === null ? null : { code: code.toUpperCase(), quantity }
}

/** With no heading to go by, a row needs one code and at most one number: a second might be a price. */
function readLoosely(row: string): PastedEntry | null {
  const text = row.replace(LIST_MARK, '')
  // A spreadsheet's cell may hold a name with numbers of its own.
  const words = cellsOf(text, text.includes('\t') ? /\t/ : WORD_BREAK).filter((word) => word && !/^x$/i.test(word))
  const isNumber = (word: string): boolean => /^[-+¥]?[\d.,]+$/.test(word) || QUANTITY.test(word.replaceAll(' ', ''))
  const [first = '', ...rest] = words
  const codes = words.filter((word) => CODE.test(word) && /\d/.test(word) && !isNumber(word))
  if (!text.includes('\t') && (codes.length > 1 || MULTIPLIER.test(text))) return null
  const code = codes[0] ?? first
  const numbers = words.toSpliced(words.indexOf(code), 1).filter(isNumber)
  // Words after a code with no number among them may be the quantity, spelled out.
  if (numbers.length > 1 || (numbers.length === 0 && rest.length > 0)) return null
  return entryOf(code, numbers[0])
}

function readColumns(cells: readonly string[], headings: readonly string[]): PastedEntry | null {
  const under = (heading: RegExp): string | undefined => cells[headings.findIndex((one) => heading.test(one))]
  const [code, quantity] = [under(CODE_HEADING), under(QUANTITY_HEADING)]
  if (code !== undefined && quantity !== undefined) return entryOf(code, quantity)
  return readLoosely(cells.filter((_, column) => !OTHER_NUMBER_HEADING.test(headings[column] ?? '')).join('\t'))
}

/** Codes and quantities as people paste them: from a spreadsheet, a message or a note. */
export function readPastedList(text: string): PastedList {
  const rows = text.normalize('NFKC').split(/[\r\n]+/)
  const headingAt = rows.findIndex((row) => cellsOf(row, WORD_BREAK).some((cell) => CODE_HEADING.test(cell)))
  const headings = cellsOf(rows[headingAt] ?? '', COLUMN_BREAK)

  const entries = new Map<string, PastedEntry>()
  const unreadable: string[] = []
  for (const [index, row] of rows.entries()) {
    if (index === headingAt || !/[\p{L}\p{N}]/u.test(row)) continue
    const cells = cellsOf(row, row.includes('\t') ? /\t/ : COLUMN_BREAK)
    const entry =
      headings.length > 1 && index > headingAt && cells.length === headings.length
        ? readColumns(cells, headings)
        : readLoosely(row.trim())
    const earlier = entry && entries.get(entry.code)
    if (!entry) unreadable.push(row.trim())
    else if (earlier) earlier.quantity = (earlier.quantity ?? 1) + (entry.quantity ?? 1)
    else entries.set(entry.code, entry)
  }
  return { entries: [...entries.values()], unreadable }
}
