import { YUAN_MULTIPLE } from './amountScale'
import { wordKey } from './headings'
import { isBlank } from './rows'

const SAYS_YUAN = /元|[¥￥]|cny|rmb|yuan/i
const UNIT_NOTE = new RegExp(
  String.raw`(?:单位|币种)[\s:：]*(?:人民币)?\s*(${YUAN_MULTIPLE}|[美欧港日]元|港币)|^\S+[(（](${YUAN_MULTIPLE})[)）]$|\bin (thousands|millions)\b`,
  'i',
)

/** "(元)" or a dash, as in a row of units under the headings. */
export function isUnit(cell: string): boolean {
  return /^[([（].{1,12}[)\]）]$/.test(cell.trim()) || /^(?:[百千]?[亿万]?元|cny|rmb)?$/.test(wordKey(cell))
}

/**
 * Headings on two levels as one row: "价格" across "不含税" and "含税" gives "不含税价格" and "含税价格".
 * Null if the lower row is no such level.
 */
export function stackHeadings(upper: readonly string[], lower: readonly string[]): string[] | null {
  const parts = lower.map((cell, position) => (cell.trim() === upper[position] ? '' : cell.trim()))
  const isSpanned = (position: number): boolean =>
    !upper[position] || (!upper[position + 1] && Boolean(parts[position + 1]))
  const isLevel = parts.every((part, position) => part === '' || (isSpanned(position) && !/\d/.test(part)))
  if (!isLevel || parts.filter(Boolean).length < 2) return null

  let spanning = ''
  return Array.from({ length: Math.max(upper.length, parts.length) }, (_, position) => {
    spanning = upper[position] || spanning
    return parts[position] ? parts[position] + spanning : (upper[position] ?? '')
  })
}

/** Each heading with the unit that the sheet gives it elsewhere: in the row below, or in a note such as "单位：万元" above. */
export function withUnits(headings: readonly string[], above: readonly string[][], below: readonly string[]): string[] {
  const notes = above.filter((row) => !isBlank(row)).map((row) => UNIT_NOTE.exec(row.join(' ').trim()))
  const stated = notes.map((note) => note?.slice(1).find(Boolean)).find(Boolean) ?? ''
  const units = below.every(isUnit) ? below : []
  return headings.map((heading, position) => {
    const own = heading + (units[position]?.trim() ?? '')
    return SAYS_YUAN.test(own) || !stated ? own : `${own}(${stated})`
  })
}
