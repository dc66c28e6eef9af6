import { getDocuments } from '@/services/database'
import { withinEnterprise, type QuerySpec } from '@/utils/data/query'
import { useSession } from '../session/useSession'

export { getDocument as readDocument } from '@/services/database'

/** Reads a query once, within the reader's enterprise. Offline, the cache answers, unless `fromServer` is set. */
export function readQuery<Row>(spec: QuerySpec, options?: { fromServer: boolean }): Promise<Row[]> {
  return getDocuments(withinEnterprise(spec, useSession().enterprise.id), options)
}
