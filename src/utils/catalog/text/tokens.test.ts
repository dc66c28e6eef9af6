import { expect, it } from 'vitest'
import { normalize } from './normalize'
import { tokenize } from './tokens'

it.each([
  ['1-1/2 in. x 10 ft.', '1.5in x 10ft'],
  ['1½" pipes', '1.5in pipe'],
  ['8 1/2 x 11', '8.5 x 11'],
  ['4x8 1/2 boards', '4 x 8 0.5 board'],
  ['12/2 wire', '12 2 wire'],
  ["4'x8'", '4ft x 8ft'],
  ['36 in. W x 19 in. D', '36in x 19in'],
  ['8,000 BTU', '8000btu'],
  ['1.7 cu. ft.', '1.7cuft'],
  ['3-in-1', '3 in 1'],
  ['EL-334MB', 'el 334 mb'],
  ['６-Outlet', '6outlet outlet'],
  ['N95口罩', 'n 95 口 罩'],
  ['500毫升', '500ml'],
  ["Men's Café Knives", 'men cafe knife'],
])('reads %s as %s', (text, expected) => {
  const tokens = tokenize(normalize(text))
  expect(tokens.map((token) => token.text + (token.unit?.symbol ?? '')).join(' ')).toBe(expected)
})
