import { isHan } from '../text/normalize'
import type { Query, Sense } from './query'
import { Role, type Reading } from './terms'
import type { Vocabulary } from './vocabulary'

/** How much a match counts in each role. "Hose for Pressure Washer" is a poor answer to "pressure washer". */
const ROLE_WEIGHTS: Record<Role, number> = {
  [Role.head]: 1,
  [Role.main]: 1,
  [Role.fact]: 1,
  [Role.detail]: 0.9,
  [Role.aside]: 0.8,
  [Role.target]: 0.7,
}

// Added to the share of the query that a product matches, which is at most about 1.
const HEADS_AGREE = 0.16
const HEAD_ASKED_FOR = 0.1
const IN_ORDER = 0.12
const NOTHING_ELSE = 0.08

const HEAD_IMPORTANCE = 1.2
const NUMBER_IMPORTANCE = 0.85

const NO_SENSES: Sense[] = []

interface Relevance {
  score: number
  /** The weighted share of the query that is matched. */
  coverage: number
}

/** At most this many products hold a sense. */
function reachOf({ terms }: Sense, vocabulary: Vocabulary): number {
  return Math.min(...terms.map((term) => vocabulary.count(term)))
}

/** Each part's share of the query. Rarity is judged by the part's surest readings, so a rare wrong guess gains nothing. */
function importances({ parts, senses, head }: Query, vocabulary: Vocabulary, products: number): number[] {
  const weights = parts.map(({ kind }, index) => {
    const own = senses.filter(({ from, to }) => from <= index && index <= to)
    if (own.length === 0) return 0
    const surest = Math.min(1, Math.max(...own.map(({ weight }) => weight)))
    const reach = Math.max(
      ...own
        .filter(({ weight }) => weight >= surest - 0.1)
        .map((sense) => reachOf(sense, vocabulary) / sense.terms.length ** 2),
    )
    // The root flattens rarity: one odd word should not outweigh two plain ones.
    const rarity = Math.log(2 + products / (reach + 1)) ** 0.7
    return rarity * (index === head ? HEAD_IMPORTANCE : kind === 'number' ? NUMBER_IMPORTANCE : 1)
  })
  const total = weights.reduce((sum, weight) => sum + weight, 0)
  return weights.map((weight) => weight / total)
}

/** 1 where a sense's terms stand together from `start`; less where a long Chinese phrase is only there in pieces. */
function togetherness({ terms }: Sense, product: readonly string[], start: number): number {
  if (terms.every((term, offset) => product[start + offset] === term)) return 1
  const inPieces = terms.length > 3 && isHan(terms[0]!) && product[start + 1] === terms[1]
  return inPieces && terms.every((term) => product.includes(term)) ? 0.85 : 0
}

export function rankerFor(query: Query, vocabulary: Vocabulary, products: number): (reading: Reading) => Relevance {
  const shares = importances(query, vocabulary, products)
  const sensesByOpening = new Map<string, Sense[]>()
  for (const sense of query.senses)
    sensesByOpening.set(sense.terms[0]!, [...(sensesByOpening.get(sense.terms[0]!) ?? []), sense])

  return ({ terms, roles }) => {
    const matched = shares.map(() => 0)
    const matchedInRole = shares.map(() => 0)
    // Bit n is set where part n follows part n − 1 in the product too.
    let inOrder = 0
    const partsEndingAt: number[] = []
    let [headsAgree, headAskedFor, named, mainTerms] = [0, 0, 0, 0]

    terms.forEach((term, start) => {
      const role = roles[start] as Role
      const isMain = role === Role.main || role === Role.head
      if (isMain) mainTerms++
      let isNamed = false
      for (const sense of sensesByOpening.get(term) ?? NO_SENSES) {
        const { from, to } = sense
        const weight = sense.weight * togetherness(sense, terms, start)
        if (weight === 0) continue
        const end = start + sense.terms.length - 1
        const worth = weight * (from >= query.targetFrom ? 1 : ROLE_WEIGHTS[role])
        for (let part = from; part <= to; part++) {
          matched[part] = Math.max(matched[part]!, weight)
          matchedInRole[part] = Math.max(matchedInRole[part]!, worth)
          if (part > from) inOrder |= 1 << part
        }
        if (from > 0 && (partsEndingAt[start - 1] ?? 0) & (1 << (from - 1))) inOrder |= 1 << from
        partsEndingAt[end] = (partsEndingAt[end] ?? 0) | (1 << to)
        isNamed = true
        if (roles[end] !== Role.head || from >= query.targetFrom) continue
        headAskedFor = Math.max(headAskedFor, weight)
        if (from <= query.head && query.head <= to) headsAgree = Math.max(headsAgree, weight)
      }
      if (isMain && isNamed) named++
    })

    const shareOf = (weights: number[]): number => shares.reduce((sum, share, part) => sum + share * weights[part]!, 0)
    const coverage = shareOf(matched)
    // "Filter for Ridgid Vacs" is a full answer to "ridgid vac filter", since a filter is what was asked for.
    const base = shareOf(matchedInRole) * (1 - 0.7 * headsAgree) + coverage * 0.7 * headsAgree
    const order = shares.filter((_, part) => inOrder & (1 << part)).length / Math.max(1, shares.length - 1)
    const bonus =
      HEADS_AGREE * headsAgree +
      HEAD_ASKED_FOR * headAskedFor +
      IN_ORDER * order +
      (NOTHING_ELSE * named) / Math.max(1, mainTerms)
    return { coverage, score: base + bonus * Math.sqrt(coverage) }
  }
}
