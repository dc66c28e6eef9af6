import { importText } from '../locales/imports'
import { translate } from '../locales/translate'
import type { Locale } from '../model/stored'
import { listed } from '../tables/problem'
import type { ImportKind } from './kind'

export interface TextSheet {
  name: string
  /** The first row is the headings. */
  rows: string[][]
  widths: number[]
}

/** Every cell is written as text, so nothing from a user's file can become a formula. */
export async function workbookOf(sheets: readonly TextSheet[]): Promise<Blob> {
  const { default: writeExcelFile } = await import('write-excel-file/universal')
  const written = sheets.map(({ name, rows, widths }) => ({
    sheet: name,
    stickyRowsCount: 1,
    columns: widths.map((width) => ({ width })),
    data: rows.map((row, index) =>
      row.map((value) => ({ value, type: String, ...(index === 0 && { fontWeight: 'bold' as const }) })),
    ),
  }))
  return writeExcelFile(written).toBlob()
}

/** The headings on one sheet and a guide on another. An example row would be imported by whoever forgot to delete it. */
export function templateOf({ title, columns }: Pick<ImportKind, 'title' | 'columns'>, locale: Locale): TextSheet[] {
  const t = (key: keyof typeof importText.messages): string => translate(importText, locale, key)
  const all = Object.values(columns)
  const guide = all.map(({ label, required, hint, fixable }) => {
    const choices = typeof fixable === 'object' ? listed(fixable.map((choice) => choice.label))[locale] : ''
    return [label[locale], t(required ? 'required' : 'optional'), [choices, hint?.[locale]].filter(Boolean).join(' · ')]
  })
  return [
    { name: title[locale], rows: [all.map(({ label }) => label[locale])], widths: all.map(() => 18) },
    { name: t('guide'), rows: [[t('column'), t('required'), t('note')], ...guide], widths: [20, 12, 80] },
  ]
}
