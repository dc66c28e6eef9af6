import { describe, expect, it } from 'vitest'
import { comparedOffers, onTimePercent, percentAbove, priceTrend, recommend } from './comparison'

const offer = (id, unitPrice, terms = {}) => ({
  ...{ id, supplierId: id, unitPrice, deliveryDays: 2, stock: 100, minQty: 1, active: true },
  ...terms,
})
const ids = (offers) => offers.map(({ id }) => id)

describe('the gap to the lowest price', () => {
  it.each([
    [12_00, 10_00, '20'],
    [15_00, 10_00, '50'],
    [10_05, 10_00, '1'],
    [10_04, 10_00, '<1'],
    [11_45, 10_00, '15'],
    [1_000_000_000_000, 1, '99999999999900'],
    [5_00, 0, null],
  ])('%i fen against %i is %s', (price, lowest, percent) => expect(percentAbove(price, lowest)).toBe(percent))
})

describe('the comparison panel', () => {
  it('holds three offers at most, by price and then delivery days', () => {
    const offers = [offer('d', 15), offer('b', 10, { deliveryDays: 3 }), offer('c', 12), offer('a', 10)]
    expect(ids(comparedOffers(offers))).toEqual(['a', 'b', 'c'])
  })

  it('leaves out what cannot be bought, and a supplier’s second offer', () => {
    const offers = [
      offer('a', 1, { stock: 0 }),
      offer('b', 2, { active: false }),
      offer('c', 3),
      offer('d', 4, { supplierId: 'c' }),
    ]
    expect(ids(comparedOffers(offers))).toEqual(['c'])
  })
})

describe('the recommended offer', () => {
  const offers = [
    offer('cheap', 10, { minQty: 5, stock: 20, deliveryDays: 7 }),
    offer('middle', 12, { stock: 50, deliveryDays: 3 }),
    offer('quick', 15, { deliveryDays: 1 }),
    offer('bulk', 16, { stock: 5000 }),
  ]

  it.each([
    ['is the lowest when that meets the need exactly', 20, 7, 'cheap', undefined],
    ['passes over a minimum that is too high', 4, null, 'middle', 'minimum'],
    ['passes over too little stock', 21, null, 'middle', 'stock'],
    ['passes over a late delivery', 10, 2, 'quick', 'date'],
    ['may lie outside the panel', 1000, null, 'bulk', 'stock'],
  ])('%s', (_, quantity, withinDays, id, because) => {
    const recommendation = recommend(offers, { quantity, withinDays })
    expect([recommendation.offer.id, recommendation.passedOver?.because]).toEqual([id, because])
  })

  it('is none when nobody meets the need', () =>
    expect(recommend(offers, { quantity: 1000, withinDays: 1 })).toBeNull())
})

it('gives a price trend from the oldest price to today’s', () => {
  const history = (...prices) => prices.map((unitPrice, at) => ({ unitPrice, at }))
  expect(priceTrend(history(100))).toBeNull()
  expect(priceTrend(history(100, 150, 90))).toMatchObject({ direction: 'down', percent: '10' })
  expect(priceTrend(history(100, 150, 100))).toMatchObject({ direction: 'level' })
})

it('gives an on-time record from five deliveries, and never rounds it up to perfect', () => {
  expect(onTimePercent({ deliveries: 4, onTimeDeliveries: 4 })).toBeNull()
  expect(onTimePercent({ deliveries: 5, onTimeDeliveries: 4 })).toBe(80)
  expect(onTimePercent({ deliveries: 1000, onTimeDeliveries: 999 })).toBe(99)
})
