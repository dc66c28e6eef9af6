import { PACK } from '../../text/units'
import type { Profile } from '../profile'
import { agree, COLOUR, SIDES, type Trait } from '../traits'

/** `opposed`: each side states a value that the other lacks. `onlyOpposed`: and they share none of that dimension. */
type TraitSignals = Record<'same' | 'opposed' | 'onlyOpposed' | 'onOneSide', number>

type NumberSignals = Record<'opposed' | 'missing' | 'shared', number>

export type VariantSignals = Record<'colour' | 'pack' | 'length' | 'sides' | 'size', TraitSignals> & {
  numbers: NumberSignals
}

/** Lengths stand apart from other sizes, because listings give different ones of a thing's several. */
const GROUPS: Record<string, Exclude<keyof VariantSignals, 'numbers'>> = {
  [COLOUR]: 'colour',
  [PACK]: 'pack',
  [SIDES]: 'sides',
  length: 'length',
}

function compareNumbers(left: Profile, right: Profile, shared: Trait[]): NumberSignals {
  const missing = (one: Profile, other: Profile): number =>
    one.numbers.filter(
      (number) => !other.mentionedNumbers.includes(number) && !shared.some(({ amount }) => amount === number),
    ).length
  const [onLeft, onRight] = [missing(left, right), missing(right, left)]
  return {
    opposed: Math.min(1, onLeft, onRight),
    missing: Math.min(1, (onLeft + onRight) / 4),
    shared: Math.min(1, Math.min(left.numbers.length - onLeft, right.numbers.length - onRight) / 3),
  }
}

export function compareVariants(left: Profile, right: Profile): VariantSignals {
  const shared: Trait[] = []
  const unmatched = (one: Profile, other: Profile): string[] => {
    const dimensions: string[] = []
    for (const trait of one.traits) {
      if (other.mentionedTraits.some((candidate) => agree(trait, candidate))) shared.push(trait)
      else dimensions.push(trait.dimension)
    }
    return dimensions
  }
  const [onLeft, onRight] = [unmatched(left, right), unmatched(right, left)]

  const none = (): TraitSignals => ({ same: 0, opposed: 0, onlyOpposed: 0, onOneSide: 0 })
  const signals = {
    colour: none(),
    pack: none(),
    length: none(),
    sides: none(),
    size: none(),
    numbers: compareNumbers(left, right, shared),
  }
  const groupOf = (dimension: string): TraitSignals => signals[GROUPS[dimension] ?? 'size']
  for (const { dimension } of shared) groupOf(dimension).same = 1
  for (const dimension of [...onLeft, ...onRight]) {
    const isOpposed = onLeft.includes(dimension) && onRight.includes(dimension)
    groupOf(dimension)[isOpposed ? 'opposed' : 'onOneSide'] = 1
    if (isOpposed && !shared.some((trait) => trait.dimension === dimension)) groupOf(dimension).onlyOpposed = 1
  }
  return signals
}
