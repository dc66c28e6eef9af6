interface IndexField {
  fieldPath: string
  order?: string
  arrayConfig?: string
}

export interface Index {
  collectionGroup: string
  queryScope: string
  /** Those that the query matches, by name, and then those that it orders by, ranges over or adds up. */
  fields: IndexField[]
}

export interface IndexFile {
  indexes: Index[]
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: { queryScope?: string }[] }[]
}

/**
 * Fields that queries compare with `==` or `in`, and never order by: ids, flags and codes. The emulator reports a query
 * that only matches, which needs no composite index, exactly like one that ends in an ascending order, which does.
 */
const MATCHED_ONLY =
  /^(\w+Id|id|active|code|handingOver|invited|kind|number|orderPrefix|read|sender|state|status|subject)$/

export function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const ordered = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${(order ?? arrayConfig)?.toLowerCase()}`,
  )
  return `${collectionGroup}${queryScope === 'COLLECTION' ? '' : ' (group)'}: ${ordered.join(', ')}`
}

/** Every field has an index of its own within a collection, unless it or a map around it has been exempted. */
function hasOwnIndex({ collectionGroup, queryScope }: Index, { fieldPath }: IndexField, file: IndexFile): boolean {
  const override = file.fieldOverrides.find(
    (one) => one.collectionGroup === collectionGroup && `${fieldPath}.`.startsWith(`${one.fieldPath}.`),
  )
  return (override?.indexes ?? [{}]).some((one) => (one.queryScope ?? 'COLLECTION') === queryScope)
}

function needsComposite({ fields }: Index): boolean {
  const onlyMatches =
    fields.every(({ order }) => order === 'ASCENDING') && MATCHED_ONLY.test(fields.at(-1)?.fieldPath ?? '')
  return fields.length > 1 && !onlyMatches
}

/** Of the indexes that queries used, those that Firestore would not have with `file` deployed. */
export function missingIndexes(used: readonly Index[], file: IndexFile): Index[] {
  const declared = new Set(file.indexes.map(describeIndex))
  return used.filter(
    (index) =>
      !declared.has(describeIndex(index)) &&
      (needsComposite(index) || !index.fields.every((field) => hasOwnIndex(index, field, file))),
  )
}
