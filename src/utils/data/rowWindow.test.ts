import fc from 'fast-check'
import { expect, test } from 'vitest'
import { keysFor, stepToward } from './rowWindow'

const BLOCKS = 60
const blocksOf = ({ first, end }) => Array.from({ length: end - first }, (_, index) => first + index)

test('after any jump the blocks around the one in view are drawn, one a step, and the far ones let go', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(BLOCKS - 1)), fc.integer({ min: 2, max: 6 }), (jumps, reach) => {
      let drawn = { first: 0, end: 2 }
      for (const inView of jumps) {
        for (let step = 0; step < 4 * reach; step++) {
          const before = blocksOf(drawn)
          drawn = stepToward(inView, drawn, reach, BLOCKS)
          expect(blocksOf(drawn).filter((block) => !before.includes(block)).length).toBeLessThanOrEqual(1)
        }
        expect(drawn.first).toBeLessThanOrEqual(Math.max(0, inView - reach))
        expect(drawn.end).toBeGreaterThanOrEqual(Math.min(BLOCKS, inView + 1 + reach))
        expect(drawn.end).toBeLessThanOrEqual(BLOCKS)
        expect(drawn.end - drawn.first).toBeLessThanOrEqual(2 * reach + 2)
        expect(stepToward(inView, drawn, reach, BLOCKS)).toEqual(drawn)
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

test('rows that stay keep their elements, and new rows take over only those that may be passed on', () => {
  const before = keysFor(['a', 'b', 'c'], new Map(), () => true)
  const after = keysFor(['c', 'd', 'e'], before, (key) => key !== before.get('a'))
  expect(after.get('c')).toBe(before.get('c'))
  expect(after.get('d')).toBe(before.get('b'))
  expect([...before.values()]).not.toContain(after.get('e'))
})
