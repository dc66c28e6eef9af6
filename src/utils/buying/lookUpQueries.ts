import type { QuerySpec } from '../data/query'

/** The most that Firestore takes in one `in` filter. */
const VALUES_PER_QUERY = 30
/** Documents asked for one by one come soonest when they are few, but hundreds of listeners take many seconds. */
const MOST_READ_SINGLY = 12

export function queriesAmong(values: readonly string[], queryOf: (some: string[]) => QuerySpec): QuerySpec[] {
  const distinct = [...new Set(values)]
  return Array.from({ length: Math.ceil(distinct.length / VALUES_PER_QUERY) }, (_, index) =>
    queryOf(distinct.slice(index * VALUES_PER_QUERY, (index + 1) * VALUES_PER_QUERY)),
  )
}

/** The paths of a few documents, or queries for many. */
export function sourcesById(collection: string, ids: readonly string[]): (string | QuerySpec)[] {
  if (ids.length <= MOST_READ_SINGLY) return ids.map((id) => `${collection}/${id}`)
  return queriesAmong(ids, (some) => ({ collection, where: [['id', 'in', some]], limit: some.length }))
}
