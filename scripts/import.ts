import { readFileSync, statSync } from 'node:fs'
import { parseArgs } from 'node:util'
import type { ImportKind } from '@/utils/imports/kind'
import { missingColumns } from '@/utils/tables/mapping'
import { Unreadable } from '@/utils/tables/problem'
import { readRecords } from '@/utils/tables/readRecords'
import { checkFileSize, findTable, readSheets } from '@/utils/tables/table'
import type { Reading } from '@/utils/tables/types'
import { mappingFrom } from './import/lib/mapping'
import { resultOf, summaryOf } from './import/lib/output'
import { report, runCommand, userPath } from './lib/report'

const KINDS = ['catalog', 'budgets', 'people']
const USAGE = `Usage: npm run import -- ${KINDS.join('|')} FILE [--dry-run] [--out FILE]
  [--sheet NAME] [--map COLUMN=HEADING]... [--set COLUMN=VALUE]... [--as EMAIL] [--firebase]`

function bytesOf(file: string): Uint8Array {
  const stats = statSync(userPath(file), { throwIfNoEntry: false })
  if (!stats?.isFile()) throw new Error(`There is no file ${userPath(file)}.`)
  checkFileSize(stats.size)
  return readFileSync(userPath(file))
}

async function readRows(
  kind: ImportKind,
  file: string,
  options: { sheet?: string; map: string[]; set: string[] },
): Promise<Reading<object>> {
  const sheets = await readSheets(bytesOf(file), kind.columns)
  const table = findTable(sheets, kind.columns, options.sheet)
  if (sheets.length > 1 && options.sheet === undefined) {
    const others = sheets.map(({ name }) => name).filter((name) => name !== table.sheetName)
    console.error(`Reading the sheet “${table.sheetName}”. Use --sheet for another: ${others.join(', ')}.`)
  }
  const mapping = mappingFrom(table, kind.columns, options)
  try {
    return readRecords(table, kind, mapping)
  } catch (error) {
    const [key] = missingColumns(kind.columns, mapping)
    if (!(error instanceof Unreadable) || !key) throw error
    const fixed = kind.columns[key]?.fixable ? `, or give every row one value with --set ${key}=VALUE` : ''
    throw new Error(`${error.message}\nName it with --map ${key}=HEADING${fixed}.`, { cause: error })
  }
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean' },
      out: { type: 'string' },
      sheet: { type: 'string' },
      map: { type: 'string', multiple: true, default: [] },
      set: { type: 'string', multiple: true, default: [] },
      as: { type: 'string' },
      firebase: { type: 'boolean' },
    },
  })
  const [name = '', file] = positionals
  if (!KINDS.includes(name) || !file || positionals.length > 2) throw new Error(USAGE)
  const kind: ImportKind = (await import(`./import/${name}.ts`)).default

  const reading = await readRows(kind, file, values)
  // A dry run needs no backend, and does not load its code.
  const outcomes = values['dry-run']
    ? null
    : await (await import('./import/lib/upload')).upload(kind, reading.rows, values)
  const result = resultOf(reading, outcomes)
  report(values.out, result, () => summaryOf(result, outcomes === null))
})
