import type { Evidence } from './evidence'
import fitted from './weights.json' with { type: 'json' }

export type Signals = Record<string, Record<string, number>>

const WEIGHTS: Signals = fitted satisfies Evidence

/** The chance that two listings are the same goods, by logistic regression. `npm run fit:matching` fits the weights. */
export function scoreOf(evidence: Signals, weights = WEIGHTS): number {
  let odds = 0
  for (const group in evidence) {
    const [signals, groupWeights] = [evidence[group]!, weights[group]!]
    for (const signal in signals) odds += signals[signal]! * groupWeights[signal]!
  }
  return 1 / (1 + Math.exp(-odds))
}
