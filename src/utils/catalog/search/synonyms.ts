import { normalize } from '../text/normalize'
import { tokenize } from '../text/tokens'
import { SYNONYM_GROUPS } from './synonymGroups'
import { STOP_WORDS } from './terms'

export const LONGEST_SYNONYM = 4

const SYNONYMS = new Map<string, string[][]>()
for (const group of SYNONYM_GROUPS.trim().split(/[;\n]/)) {
  const names = group.split(',').map((name) =>
    tokenize(normalize(name))
      .map(({ text }) => text)
      .filter((term) => !STOP_WORDS.has(term)),
  )
  for (const name of names) {
    const key = name.join(' ')
    SYNONYMS.set(key, [...(SYNONYMS.get(key) ?? []), ...names.filter((other) => other !== name)])
  }
}

export function synonymsOf(terms: readonly string[]): string[][] {
  return SYNONYMS.get(terms.join(' ')) ?? []
}
