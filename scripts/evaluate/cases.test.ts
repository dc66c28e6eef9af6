import { expect, it } from 'vitest'
import { evaluateMatching } from './matching'
import { evaluateSearch } from './search'

it('answers each query with at most ten of the ids that it was given', () => {
  const products = Array.from({ length: 12 }, (_, id) => ({ id, name: `Hammer ${id}` }))
  const [hammers, nothing] = evaluateSearch({ products, queries: ['hamer 7', 'sofa'] })
  expect([hammers[0], hammers.length, nothing]).toEqual([7, 10, []])
})

it('reads listings with null fields and a model that is a number', () => {
  const left = { name: 'Folders', brand: 'Filex', model: 37160, spec: null, unitPrice: null }
  expect(
    evaluateMatching([
      { left, right: { name: 'Filex 37160 folders' } },
      { left, right: { name: 'Mouse' } },
    ]),
  ).toEqual(['same', 'different'])
})

it('reads a price that is written as text', () => {
  const pairAt = (unitPrice) => ({ left: { name: 'Gel pen', unitPrice: 200 }, right: { name: 'Gel pen', unitPrice } })
  expect(evaluateMatching([pairAt('200'), pairAt('2000')])).toEqual(['same', 'likely'])
})

it('names the place where the input is wrong', () => {
  expect(() => evaluateMatching([{ left: { name: 'a' }, right: {} }])).toThrow('[0].right.name')
})
