const SHORTLIST = 60

const REPEAT_PENALTY = 0.07

interface Ranked {
  score: number
  terms: readonly string[]
}

/**
 * Among hits that answer about equally well, prefers one unlike those above it (maximal marginal relevance),
 * so that the first screen is not one product in ten colours. Takes and returns the best first.
 */
export function withVariety<Hit extends Ranked>(hits: readonly Hit[], places: number): Hit[] {
  const waiting = hits.slice(0, SHORTLIST).map((hit) => ({ hit, terms: new Set(hit.terms), likeness: 0 }))
  const placed: Hit[] = []
  const worth = ({ hit, likeness }: (typeof waiting)[number]): number => hit.score - REPEAT_PENALTY * likeness
  while (placed.length < places && waiting.length > 0) {
    const next = waiting.reduce((best, one) => (worth(one) > worth(best) ? one : best))
    waiting.splice(waiting.indexOf(next), 1)
    placed.push(next.hit)
    for (const other of waiting) {
      let shared = 0
      for (const term of other.terms) if (next.terms.has(term)) shared++
      other.likeness = Math.max(other.likeness, shared / (other.terms.size + next.terms.size - shared))
    }
  }
  return [...placed, ...waiting.map(({ hit }) => hit), ...hits.slice(SHORTLIST)]
}
