import type { Profile } from './profile'
import { compareModelNumbers, type ModelSignals } from './signals/modelNumbers'
import { compareUnshared, type UnsharedSignals } from './signals/unsharedCodes'
import { compareVariants, type VariantSignals } from './signals/variants'
import { compareBrands, compareWords, type BrandSignals, type WordSignals } from './signals/words'

/** Everything that speaks for or against two listings being the same goods. Symmetric; each signal is from 0 to 1. */
export type Evidence = VariantSignals & {
  model: ModelSignals
  unshared: UnsharedSignals
  words: WordSignals
  brand: BrandSignals
  /** `gap` is 1 where one price is four and a half times the other. */
  price: Record<'gap' | 'close' | 'unknown', number>
  /** Signals whose worth depends on another: wording, for one, matters less once a model number agrees. */
  overall: Record<'constant' | 'unopposed' | 'unopposedAndAlike' | 'extraCode' | 'numbersWithoutCode', number>
}

function comparePrices({ unitPrice: left }: Profile, { unitPrice: right }: Profile): Evidence['price'] {
  if (!left || !right) return { gap: 0, close: 0, unknown: 1 }
  const gap = Math.log(Math.max(left, right) / Math.min(left, right))
  return { gap: Math.min(1, gap / 1.5), close: Math.max(0, 1 - gap / 0.2), unknown: 0 }
}

export function evidenceOf(left: Profile, right: Profile): Evidence {
  const codes = compareModelNumbers(left, right)
  const { model } = codes
  const unshared = compareUnshared(left, right, codes.unshared)
  const words = compareWords(left, right)
  const { colour, pack, length, sides, size, numbers } = compareVariants(left, right)
  const unopposed = Number(
    !unshared.ofOneKind && [words, numbers, colour, pack, length, size].every(({ opposed }) => !opposed),
  )
  const overall = {
    constant: 1,
    unopposed,
    unopposedAndAlike: unopposed * words.leastCovered,
    extraCode: model.anyWhole * unshared.onOneSide,
    numbersWithoutCode: (1 - model.whole) * numbers.missing,
  }
  const [brand, price] = [compareBrands(left, right), comparePrices(left, right)]
  return { model, unshared, words, brand, colour, pack, length, sides, size, numbers, price, overall }
}
