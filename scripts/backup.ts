import { existsSync } from 'node:fs'
import { parseArgs } from 'node:util'
import dayjs from 'dayjs'
import { describeCounts } from './backup/format'
import { writeBackup } from './backup/writeBackup'
import { connectToBackend, isDatabaseEmpty } from './lib/backend'
import { projectPath } from './lib/paths'
import { runCommand, userPath } from './lib/report'

runCommand(async () => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { firebase: { type: 'boolean' } } })
  const [name, extra] = positionals
  if (extra) throw new Error('Usage: npm run backup -- [FILE] [--firebase]')
  const file = name ? userPath(name) : projectPath('backups', `${dayjs().format('YYYY-MM-DD-HHmmss')}.jsonl`)
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`)

  await connectToBackend(values)
  if (await isDatabaseEmpty()) throw new Error('There is no data to back up.')
  console.log(`Backed up ${describeCounts(await writeBackup(file))} to ${file}`)
})
