import type { DocumentData, Query, Transaction } from 'firebase-admin/firestore'
import { refuse } from '@/utils/callables/refusal'
import type { Stored } from '@/utils/model/stored'
import { database } from './database'

/** Reads one enterprise's documents. Another enterprise's document looks exactly like a missing one. */
export interface Reader {
  find<Document extends Stored>(collection: string, id: string): Promise<Document | null>
  /** Refuses with `not_found`. */
  get<Document extends Stored>(collection: string, id: string): Promise<Document>
  /** Those that exist, each once, in the order asked. */
  findAll<Document extends Stored>(collection: string, ids: readonly string[]): Promise<Document[]>
  query<Document extends Stored>(collection: string, narrow: (query: Query) => Query): Promise<Document[]>
}

type LoadDocument = (path: string) => Promise<DocumentData | undefined>

/** Documents asked for in the same turn travel in one request. A transaction's are also remembered: they cannot change. */
export function documentLoader(transaction?: Transaction): LoadDocument {
  const loaded = new Map<string, Promise<DocumentData | undefined>>()
  let batch: { paths: string[]; documents: Promise<(DocumentData | undefined)[]> } | null = null

  async function loadSoon(paths: string[]): Promise<(DocumentData | undefined)[]> {
    await new Promise((resolve) => setImmediate(resolve))
    batch = null
    if (!transaction) loaded.clear()
    const references = paths.map((path) => database().doc(path))
    const snapshots = await (transaction ? transaction.getAll(...references) : database().getAll(...references))
    return snapshots.map((snapshot) => snapshot.data())
  }

  return (path) => {
    let document = loaded.get(path)
    if (!document) {
      const paths: string[] = batch?.paths ?? []
      batch ??= { paths, documents: loadSoon(paths) }
      const index = paths.push(path) - 1
      document = batch.documents.then((documents) => documents[index])
      loaded.set(path, document)
    }
    return document
  }
}

export function readerFor(enterpriseId: string, transaction?: Transaction): Reader {
  const load = documentLoader(transaction)

  async function find<Document extends Stored>(collection: string, id: string): Promise<Document | null> {
    const data = await load(`${collection}/${id}`)
    return data?.enterpriseId === enterpriseId ? (data as Document) : null
  }

  return {
    find,
    get: async <Document extends Stored>(collection: string, id: string) =>
      (await find<Document>(collection, id)) ?? refuse('not_found'),
    async findAll<Document extends Stored>(collection: string, ids: readonly string[]) {
      const found = await Promise.all([...new Set(ids)].map((id) => find<Document>(collection, id)))
      return found.filter((document) => document !== null)
    },
    async query<Document extends Stored>(collection: string, narrow: (query: Query) => Query) {
      const query = narrow(database().collection(collection).where('enterpriseId', '==', enterpriseId))
      const snapshot = await (transaction ? transaction.get(query) : query.get())
      return snapshot.docs.map((document) => document.data() as Document)
    },
  }
}
