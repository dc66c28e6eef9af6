import { readFileSync, writeFileSync } from 'node:fs'
import { format, resolveConfig } from 'prettier'
import { projectPath } from '../paths'
import { describeIndex, missingIndexes, type Index, type IndexFile } from './coverage'

const INDEX_FILE = projectPath('firestore.indexes.json')

/** The emulator enforces no index, but it does say which one each query that it answered would have used. */
async function indexesUsed(): Promise<Index[]> {
  const project = `projects/${process.env.GCLOUD_PROJECT}`
  const address = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`
  const answer = await fetch(address)
  if (!answer.ok) throw new Error(`The Firestore emulator did not report its indexes: ${answer.status}`)
  const { reports = [] } = (await answer.json()) as { reports?: { index: Index & { name: string } }[] }
  return reports.map(({ index: { name, queryScope, fields } }) => {
    // Every index ends in the document's name. It is written out only when it runs against the field before it.
    const implied = fields.at(-1)?.order === (fields.at(-2)?.order ?? 'ASCENDING')
    return { collectionGroup: name.split('/').at(-3)!, queryScope, fields: implied ? fields.slice(0, -1) : fields }
  })
}

async function declare(file: IndexFile, missing: readonly Index[]): Promise<void> {
  file.indexes.push(...missing.filter(({ fields }) => fields.length > 1))
  file.indexes.sort((a, b) => (describeIndex(a) < describeIndex(b) ? -1 : 1))
  const style = { ...(await resolveConfig(INDEX_FILE)), filepath: INDEX_FILE }
  writeFileSync(INDEX_FILE, await format(JSON.stringify(file), style))
}

/** Fails if a query since the emulator started would fail on Firebase. `ADD_INDEXES=1` declares what is missing instead. */
export async function requireIndexes(): Promise<void> {
  const file = JSON.parse(readFileSync(INDEX_FILE, 'utf8')) as IndexFile
  const used = await indexesUsed()
  if (process.env.ADD_INDEXES) await declare(file, missingIndexes(used, file))
  const missing = missingIndexes(used, file).map(describeIndex)
  if (missing.length === 0) return
  console.error(missing.join('\n'))
  throw new Error('The queries above have no index in firestore.indexes.json. Run again with ADD_INDEXES=1.')
}
