import { defineText } from '../locales/text'
import { inBothLanguages } from '../locales/translate'
import type { Localized } from '../model/stored'
import { listed } from './problem'

/** A sheet that holds something, and is not the one being read. */
export interface OtherSheet {
  name: string
  hidden: boolean
  /** The rows under its headings, or 0 if it is not a table of the kind wanted. */
  dataRows: number
}

const text = defineText('otherSheets', {
  note: {
    en: 'Only the sheet “{name}” is read. Not read: {others}.',
    zh: '仅读取工作表“{name}”。未读取：{others}。',
  },
  name: { en: '“{name}”', zh: '“{name}”' },
  detailed: { en: '“{name}” ({details})', zh: '“{name}”（{details}）' },
  hidden: { en: 'hidden', zh: '已隐藏' },
  rows: { en: '1 row of data | {count} rows of data', zh: '{count} 行数据' },
})

function describe({ name, hidden, dataRows }: OtherSheet): Localized {
  const details = [
    ...(hidden ? [inBothLanguages(text, 'hidden')] : []),
    ...(dataRows > 0 ? [inBothLanguages(text, 'rows', { count: dataRows })] : []),
  ]
  return inBothLanguages(text, details.length > 0 ? 'detailed' : 'name', { name, details: listed(details) })
}

/** Null for a file with one sheet. */
export function otherSheetsNote(sheetName: string, others: readonly OtherSheet[]): Localized | null {
  return others.length > 0
    ? inBothLanguages(text, 'note', { name: sheetName, others: listed(others.map(describe)) })
    : null
}
