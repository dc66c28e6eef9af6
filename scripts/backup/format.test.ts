import fc from 'fast-check'
import { Timestamp } from 'firebase-admin/firestore'
import { expect, it } from 'vitest'
import { decodeLine, encodeLine } from './format'

it('keeps timestamps, and text that only looks like one', () => {
  const line = { path: 'a/b', data: { at: new Timestamp(5, 6000), words: { $timestamp: [1, 2], $$x: 'a\u2028b\n' } } }
  expect(encodeLine(line).trimEnd()).not.toMatch(/[\n\u2028]/)
  expect(decodeLine(encodeLine(line))).toStrictEqual(line)
})

it('gives back any document unchanged', () => {
  const documents = fc
    .jsonValue({ stringUnit: 'binary' })
    .map((value) => JSON.parse(JSON.stringify({ path: 'a/b', data: { value } })))
  fc.assert(
    fc.property(documents, (line) => void expect(decodeLine(encodeLine(line))).toEqual(line)),
    { seed: 1 },
  )
})
