import * as sdk from 'firebase/firestore'
import type { QuerySpec } from '@/utils/data/query'
import type { Write } from '@/utils/plans/plan'
import { app } from './app'

export interface Snapshot<Row> {
  rows: Row[]
  fromCache: boolean
  /** Rows with a write that the server has not acknowledged. */
  pendingIds: string[]
}

/** A document's path, or a query. */
export type Source = string | QuerySpec

/** The SDK does without IndexedDB by itself, but stops dead where even looking at web storage is refused. */
function mayUseStorage(): boolean {
  try {
    return Boolean(localStorage)
  } catch {
    return false
  }
}

const db = sdk.initializeFirestore(app, {
  localCache: mayUseStorage()
    ? sdk.persistentLocalCache({ tabManager: sdk.persistentMultipleTabManager() })
    : sdk.memoryLocalCache(),
})

if (import.meta.env.MODE === 'emulator') {
  sdk.connectFirestoreEmulator(db, '127.0.0.1', Number(import.meta.env.VITE_EMULATOR_FIRESTORE_PORT))
}

function queryOf(spec: QuerySpec): sdk.Query {
  const { where = [], orderBy = [], startAfter, endAt, limit } = spec
  const constraints: sdk.QueryConstraint[] = [
    ...where.map(([field, operator, value]) => sdk.where(field, operator, value)),
    ...orderBy.map(([field, direction]) => sdk.orderBy(field, direction)),
  ]
  // Firestore breaks ties by id anyway; naming it lets a cursor carry one.
  if (startAfter || endAt) constraints.push(sdk.orderBy(sdk.documentId(), orderBy.at(-1)?.[1]))
  if (startAfter) constraints.push(sdk.startAfter(...startAfter))
  if (endAt) constraints.push(sdk.endAt(...endAt))
  if (limit) constraints.push(sdk.limit(limit))
  return sdk.query(sdk.collection(db, spec.collection), ...constraints)
}

const WITH_METADATA = { includeMetadataChanges: true }

export function listen<Row>(
  source: Source,
  onSnapshot: (snapshot: Snapshot<Row>) => void,
  onError: (error: sdk.FirestoreError) => void,
): () => void {
  if (typeof source === 'string') {
    const onDocument = (snapshot: sdk.DocumentSnapshot): void =>
      onSnapshot({
        rows: snapshot.exists() ? [snapshot.data() as Row] : [],
        fromCache: snapshot.metadata.fromCache,
        pendingIds: snapshot.metadata.hasPendingWrites ? [snapshot.id] : [],
      })
    return sdk.onSnapshot(sdk.doc(db, source), WITH_METADATA, onDocument, onError)
  }

  // Unchanged rows keep their identity, so a long list redraws only what changed.
  const decoded = new Map<string, Row>()
  const onQuery = (snapshot: sdk.QuerySnapshot): void => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === 'removed') decoded.delete(doc.ref.path)
      else decoded.set(doc.ref.path, doc.data() as Row)
    }
    const { docs, metadata } = snapshot
    onSnapshot({
      rows: docs.map((doc) => decoded.get(doc.ref.path)!),
      fromCache: metadata.fromCache,
      pendingIds: docs.filter((doc) => doc.metadata.hasPendingWrites).map((doc) => doc.id),
    })
  }
  return sdk.onSnapshot(queryOf(source), WITH_METADATA, onQuery, onError)
}

export async function getDocument<Row>(path: string, fromServer: boolean): Promise<Row | null> {
  const snapshot = await (fromServer ? sdk.getDocFromServer : sdk.getDoc)(sdk.doc(db, path))
  return (snapshot.data() as Row | undefined) ?? null
}

export async function getDocuments<Row>(spec: QuerySpec, fromServer: boolean): Promise<Row[]> {
  const snapshot = await (fromServer ? sdk.getDocsFromServer : sdk.getDocs)(queryOf(spec))
  return snapshot.docs.map((doc) => doc.data() as Row)
}

export function commit(writes: readonly Write[]): Promise<void> {
  const batch = sdk.writeBatch(db)
  for (const write of writes) {
    const target = sdk.doc(db, write.path)
    if (write.op === 'delete') batch.delete(target)
    else if (write.op === 'update') batch.update(target, write.data)
    else batch.set(target, write.data, { merge: write.op === 'merge' })
  }
  return batch.commit()
}

export function pendingWritesSettled(): Promise<void> {
  return sdk.waitForPendingWrites(db)
}

/** Skips the SDK's back-off, which grows to a minute. */
export async function reconnect(): Promise<void> {
  await sdk.disableNetwork(db)
  await sdk.enableNetwork(db)
}

/** Nothing can be read afterwards until the app has been reloaded. */
export async function eraseCache(): Promise<void> {
  await sdk.terminate(db)
  await sdk.clearIndexedDbPersistence(db)
}
