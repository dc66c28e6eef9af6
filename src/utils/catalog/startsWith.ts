import type { Filter } from '../data/query'

/** Firestore's only text search: a range of values that begin with `text`. */
export function startsWith(field: string, text: string): Filter[] {
  const start = text.trim()
  return start === ''
    ? []
    : [
        [field, '>=', start],
        [field, '<', `${start}\u{10ffff}`],
      ]
}
