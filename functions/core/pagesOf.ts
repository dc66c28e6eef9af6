import { FieldPath, type Query } from 'firebase-admin/firestore'
import type { Stored } from '@/utils/model/stored'
import type { Reader } from './reader'

const PAGE_SIZE = 300

/** Every document that matches, in order of id, with one page in memory at a time. */
export async function* pagesOf<Document extends Stored>(
  read: Reader,
  collection: string,
  narrow: (query: Query) => Query,
): AsyncGenerator<Document[]> {
  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const page: Document[] = await read.query<Document>(collection, (query) => {
      const ordered = narrow(query).orderBy(FieldPath.documentId()).limit(PAGE_SIZE)
      return lastId ? ordered.startAfter(lastId) : ordered
    })
    yield page
    lastId = page[PAGE_SIZE - 1]?.id
  }
}
