import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'

export interface Random {
  /** Both ends included. */
  between(min: number, max: number): number
  chance(percent: number): boolean
  pick<Item>(items: readonly Item[]): Item | undefined
}

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed)
  // Neighbouring seeds start out alike.
  generator.jump()
  const between = (min: number, max: number): number => uniformInt(generator, min, Math.max(min, max))
  return {
    between,
    chance: (percent) => between(1, 100) <= percent,
    pick: (items) => items[between(0, items.length - 1)],
  }
}
