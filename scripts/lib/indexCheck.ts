import { readFileSync, writeFileSync } from 'node:fs'
import { projectPath } from './paths'

export interface Index {
  collectionGroup: string
  queryScope: string
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[]
}

export interface IndexFile {
  indexes: Index[]
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: { queryScope?: string }[] }[]
}

const INDEX_FILE = projectPath('firestore.indexes.json')

export function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const ordered = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${(order ?? arrayConfig)?.toLowerCase()}`,
  )
  return `${collectionGroup}${queryScope === 'COLLECTION' ? '' : ' (group)'}: ${ordered.join(', ')}`
}

/** The emulator enforces no index, but it does say which one each query that it answered would have used. */
export async function indexesUsed(): Promise<Index[]> {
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

export function missingIndexes(used: readonly Index[], { indexes, fieldOverrides }: IndexFile): Index[] {
  const declared = new Set(indexes.map(describeIndex))
  return used.filter((index) => {
    const [field, ...more] = index.fields
    if (!field) return false
    if (more.length > 0) return !declared.has(describeIndex(index))
    // One field is indexed automatically within a collection, unless it has been exempted.
    const override = fieldOverrides.find(
      (one) => one.collectionGroup === index.collectionGroup && one.fieldPath === field.fieldPath,
    )
    const scopes = override?.indexes.map((one) => one.queryScope ?? 'COLLECTION') ?? ['COLLECTION']
    return !scopes.includes(index.queryScope)
  })
}

/** Fails if a query since the emulator started would fail on Firebase. `ADD_INDEXES=1` declares what is missing instead. */
export async function requireIndexes(): Promise<void> {
  const file = JSON.parse(readFileSync(INDEX_FILE, 'utf8')) as IndexFile
  let missing = missingIndexes(await indexesUsed(), file)
  if (process.env.ADD_INDEXES && missing.length > 0) {
    const indexes = [...file.indexes, ...missing.filter(({ fields }) => fields.length > 1)]
    file.indexes = indexes.sort((a, b) => describeIndex(a).localeCompare(describeIndex(b)))
    writeFileSync(INDEX_FILE, `${JSON.stringify(file, null, 2)}\n`)
    missing = missingIndexes(missing, file)
  }
  if (missing.length === 0) return
  throw new Error(
    [
      'These indexes are not in firestore.indexes.json. Run again with ADD_INDEXES=1.',
      ...missing.map(describeIndex),
    ].join('\n'),
  )
}
