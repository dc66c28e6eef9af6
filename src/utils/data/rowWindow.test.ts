import fc from 'fast-check'
import { expect, test } from 'vitest'
import { REACH, stepToward } from './rowWindow'

const BLOCKS = 60
const blocksOf = ({ first, end }) => Array.from({ length: Math.min(end, BLOCKS) - first }, (_, index) => first + index)

test('after any jump the block in view is drawn at once, and its neighbours one a step', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(BLOCKS - 1)), (jumps) => {
      let drawn = { first: 0, end: REACH + 1 }
      for (const inView of jumps) {
        for (let step = 0; step <= 2 * REACH; step++) {
          const before = blocksOf(drawn)
          drawn = stepToward(inView, drawn, BLOCKS)
          expect(blocksOf(drawn)).toContain(inView)
          expect(blocksOf(drawn).filter((block) => !before.includes(block)).length).toBeLessThanOrEqual(1)
        }
        expect(drawn.first).toBeLessThanOrEqual(Math.max(0, inView - REACH))
        expect(drawn.end).toBeGreaterThan(inView + REACH)
        expect(drawn.end - drawn.first).toBeLessThan(4 * REACH)
      }
    }),
    { seed: 1 },
  )
})
