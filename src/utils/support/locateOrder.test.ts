import { describe, expect, it } from 'vitest'
import { orderNumberIn, ordersNamedIn } from './locateOrder'

describe('orderNumberIn', () => {
  it.each([
    ['where is PO2701-0003?', 'PO2701-0003'],
    ['订单po2701-3到哪了', 'PO2701-0003'],
    ['ＰＯ２７０１－０００３', 'PO2701-0003'],
    ['po27010003', 'PO2701-0003'],
    ['order 27901-0012', 'PO27901-0012'],
    ['I ordered on 2027-01-05', null],
    ['call 021-55501000 or 0755-88886666', null],
    ['the 2026-2027 budget', null],
  ])('reads %s as %s', (text, number) => expect(orderNumberIn(text)).toBe(number))
})

describe('ordersNamedIn', () => {
  const orderOf = (productName, productNameEn) => ({ goods: [{ productName, productNameEn }] })
  const orders = [
    orderOf('丁腈手套', 'Nitrile gloves, box'),
    orderOf('棉纱手套', 'Cotton gloves'),
    orderOf('发票夹', 'Clip'),
  ]

  it.each([
    ['where are my gloves', [0, 1]],
    ['the cotton glove order', [1]],
    ['丁腈手套到哪了', [0]],
    ['the box was torn', []],
    ['发票开了吗', []],
  ])('finds “%s” in orders %j', (text, positions) => {
    expect(ordersNamedIn(text, orders)).toEqual(positions.map((position) => orders[position]))
  })
})
