import type { Evidence } from './evidence'
import fitted from './weights.json' with { type: 'json' }

export type Weights = Record<keyof Evidence | 'bias', number>

/** The chance that two listings are the same goods, by logistic regression. `npm run fit:matching` fits the weights. */
export function scoreOf(evidence: Evidence, weights: Weights = fitted): number {
  let odds = weights.bias
  for (const signal in evidence) odds += weights[signal as keyof Evidence] * evidence[signal as keyof Evidence]
  return 1 / (1 + Math.exp(-odds))
}
