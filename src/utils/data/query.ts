export type Operator = '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'not-in' | 'array-contains' | 'array-contains-any'
export type Filter = readonly [field: string, operator: Operator, value: unknown]
export type Ordering = readonly [field: string, direction: 'asc' | 'desc']

/** A row's place in a query: its value for each ordering, then its id. */
export type Cursor = readonly unknown[]

/** A Firestore query as plain data, so that only services need the SDK. */
export interface QuerySpec {
  collection: string
  where?: readonly Filter[]
  orderBy?: readonly Ordering[]
  limit?: number
  startAfter?: Cursor
  endAt?: Cursor
  /** Its rows stay out of the offline cache. */
  transient?: boolean
}

/** `offline` means that nothing is cached: with cached data the state is `ready`. */
export type LoadState = 'loading' | 'ready' | 'empty' | 'error' | 'offline'

/** Rules are not filters: a query has to name the enterprise to be allowed at all. */
export function withinEnterprise(spec: QuerySpec, enterpriseId: string): QuerySpec {
  return { ...spec, where: [['enterpriseId', '==', enterpriseId], ...(spec.where ?? [])] }
}
