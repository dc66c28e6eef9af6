import fc from 'fast-check'
import { expect, test } from 'vitest'
import { stepToward } from './rowWindow'

const [BLOCKS, REACH] = [60, 5]
const blocksOf = ({ first, end }) => Array.from({ length: end - first }, (_, index) => first + index)

test('after any jump the blocks around the one in view are drawn, one a step, and the far ones let go', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(BLOCKS - 1)), (jumps) => {
      let drawn = { first: 0, end: 2 }
      for (const inView of jumps) {
        for (let step = 0; step < 4 * REACH; step++) {
          const before = blocksOf(drawn)
          drawn = stepToward(inView, drawn, REACH, BLOCKS)
          expect(blocksOf(drawn).filter((block) => !before.includes(block)).length).toBeLessThanOrEqual(1)
        }
        expect(drawn.first).toBeLessThanOrEqual(Math.max(0, inView - REACH))
        expect(drawn.end).toBeGreaterThanOrEqual(Math.min(BLOCKS, inView + 1 + REACH))
        expect(drawn.end).toBeLessThanOrEqual(BLOCKS)
        expect(drawn.end - drawn.first).toBeLessThanOrEqual(3 * REACH)
        expect(stepToward(inView, drawn, REACH, BLOCKS)).toEqual(drawn)
      }
    }),
    { seed: 1 },
  )
})

test('with no limit to its reach, a list ends up drawn whole', () => {
  let drawn = { first: 7, end: 9 }
  for (let step = 0; step < 10; step++) drawn = stepToward(3, drawn, Infinity, 12)
  expect(drawn).toEqual({ first: 0, end: 12 })
})
