import { defineText } from '../locales/text'
import { columnPosition } from './rows'

/** Stands in a cell for a formula that was saved without its result, as programs that write workbooks leave them. */
export const UNCALCULATED = '#FORMULA!'

/** "#N/A" is not among them: it is how a look-up leaves a cell empty. */
const ERROR = /^#(?:DIV\/0!|REF!|VALUE!|NAME\?|NUM!|NULL!|SPILL!|CALC!)$/

export const formulaText = defineText('formulas', {
  uncalculated: {
    en: '{column} is a formula with no saved result. Open the file in a spreadsheet, let it calculate, and save it.',
    zh: '“{column}”是公式，但文件中没有保存计算结果。请用表格软件打开，计算后重新保存。',
  },
  failed: {
    en: '{column} shows the spreadsheet error “{value}”. Mend the formula, or type the value.',
    zh: '“{column}”显示表格错误“{value}”，请修正公式或直接填写。',
  },
})

export function formulaFault(cell: string): keyof typeof formulaText.messages | null {
  return cell === UNCALCULATED ? 'uncalculated' : ERROR.test(cell) ? 'failed' : null
}

const FORMULA = /<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?/.source
const FORMULA_OR_ERROR_CELL = new RegExp(
  `<(?:\\w+:)?c (?=[^<>]*(?:\\bt="e"|>\\s*<(?:\\w+:)?f\\b))([^<>]*)(?<!/)>(?!</)\\s*(?:${FORMULA})?\\s*(<(?:\\w+:)?v\\b[^<>]*>([^<]*))?`,
  'g',
)

/**
 * The reader library gives an empty cell for an error and for a formula with no result, and an empty cell would take a
 * default. `neverCalculated` workbooks hold 0 in place of each result.
 */
export function markFormulaFaults(rows: string[][], xml: string, neverCalculated: boolean): void {
  for (const [, attributes = '', valueTag, value = ''] of xml.matchAll(FORMULA_OR_ERROR_CELL)) {
    const [, letters, number] = /\br="([A-Z]+)(\d+)"/.exec(attributes) ?? []
    const type = /\bt="(\w+)"/.exec(attributes)?.[1]
    const isSaved = value.trim() ? !(neverCalculated && value === '0') : type === 'str' && valueTag !== undefined
    if (!letters || (type !== 'e' && isSaved)) continue

    const [index, position] = [Number(number) - 1, columnPosition(letters)]
    // A formula that was filled down past the table fails in rows that hold nothing.
    if (isSaved && !rows[index]?.some(Boolean)) continue
    while (rows.length <= index) rows.push([])
    const row = rows[index] ?? []
    while (row.length < position) row.push('')
    row[position] = isSaved ? value : UNCALCULATED
  }
}
