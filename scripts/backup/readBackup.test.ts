import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import iconv from 'iconv-lite'
import { afterAll, expect, it } from 'vitest'
import { projectPath } from '../lib/paths'
import { checkBackup } from './readBackup'

const folder = mkdtempSync(join(tmpdir(), 'backup-'))
afterAll(() => rmSync(folder, { recursive: true }))
const backup = readFileSync(projectPath('tests/fixtures/format-1.jsonl'), 'utf8')

function check(content) {
  writeFileSync(join(folder, 'backup.jsonl'), content)
  return checkBackup(join(folder, 'backup.jsonl'))
}

it.each([
  ['a byte-order mark', `\ufeff${backup}`],
  ['Windows line ends', backup.replaceAll('\n', '\r\n')],
  ['blank lines', `\n${backup} \n`],
])('reads a backup that an editor saved with %s', async (_, content) => {
  expect(await check(content)).toEqual({ documents: 105, accounts: 1 })
})

it.each([
  ['another encoding', iconv.encode(backup, 'gb18030'), /not UTF-8/],
  ['a document that lost its data', backup.replace('"data":', '"dat":'), /damaged at line 2/],
  ['nothing in it', '', /not written by npm run backup/],
])('refuses a backup with %s', (_, content, message) => expect(check(content)).rejects.toThrow(message))
