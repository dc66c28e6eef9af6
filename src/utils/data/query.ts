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
}

/** `offline` means that nothing is cached: with cached data the state is `ready`. */
export type LoadState = 'loading' | 'ready' | 'empty' | 'error' | 'offline'

/** Rules are not filters: a query has to name the enterprise to be allowed at all. */
export function withinEnterprise(spec: QuerySpec, enterpriseId: string): QuerySpec {
  return { ...spec, where: [['enterpriseId', '==', enterpriseId], ...(spec.where ?? [])] }
}

export function cursorOf(spec: QuerySpec, row: { id: string }): Cursor {
  const valueAt = (path: string): unknown =>
    path.split('.').reduce<unknown>((value, key) => (value as Record<string, unknown>)[key], row)
  return [...(spec.orderBy ?? []).map(([field]) => valueAt(field)), row.id]
}

/**
 * One query for each page. Loaded pages are bounded by cursors rather than by counts, so a row that comes or goes
 * leaves no gap and no repeat. The last asks for one row more than it shows, to learn whether more follow.
 */
export function pagesOf(spec: QuerySpec, boundaries: readonly Cursor[], pageSize: number): QuerySpec[] {
  return [
    ...boundaries.map((endAt, page) => ({ ...spec, limit: undefined, startAfter: boundaries[page - 1], endAt })),
    { ...spec, startAfter: boundaries.at(-1), limit: pageSize + 1 },
  ]
}
