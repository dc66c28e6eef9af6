import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { expect, it } from 'vitest'
import { projectPath } from '../paths'
import { describeIndex, missingIndexes } from './coverage'

const file = JSON.parse(readFileSync(projectPath('firestore.indexes.json'), 'utf8'))

/** `indexOf('orders', 'status -createdAt tags[]')`: ascending, descending and array-contains. */
const indexOf = (collectionGroup, fields, queryScope = 'COLLECTION') => ({
  collectionGroup,
  queryScope,
  fields: fields.split(' ').map((field) => ({
    fieldPath: field.replace(/^-|\[]$/g, ''),
    ...(field.endsWith('[]') ? { arrayConfig: 'CONTAINS' } : { order: field[0] === '-' ? 'DESCENDING' : 'ASCENDING' }),
  })),
})

it.each([
  ['a declared index', indexOf('orders', 'enterpriseId status -createdAt')],
  ['equalities alone', indexOf('orders', 'budgetId enterpriseId receiverId status')],
  ['one field', indexOf('orders', '-total')],
])('accepts %s', (_, index) => expect(missingIndexes([index], file)).toEqual([]))

it.each([
  ['an ordering that is not declared', indexOf('orders', 'enterpriseId total')],
  ['a declared ordering in the other direction', indexOf('inbox', 'enterpriseId at')],
  ['a further filter', indexOf('orders', 'enterpriseId overspend status -createdAt')],
  ['array-contains beside an equality', indexOf('orders', 'enterpriseId offerIds[] status')],
  ['a field that is exempted', indexOf('orders', 'purpose')],
  ['a field inside an exempted map', indexOf('orders', 'site.name')],
  ['a collection group', indexOf('lines', 'offerId', 'COLLECTION_GROUP')],
])('reports %s', (_, index) => expect(missingIndexes([index], file)).toEqual([index]))

it('has a file that firebase-tools accepts, within Firestore’s limits and with no index twice', () => {
  const { FirestoreApi } = createRequire(import.meta.url)('firebase-tools/lib/firestore/api')
  const api = new FirestoreApi()
  for (const index of file.indexes) api.validateIndex(index)
  for (const field of file.fieldOverrides) api.validateField(field)

  expect(new Set(file.indexes.map(describeIndex)).size).toBe(file.indexes.length)
  expect(file.indexes.length).toBeLessThanOrEqual(200)
  expect(file.fieldOverrides.length).toBeLessThanOrEqual(200)
  expect(file.indexes.filter(({ fields }) => fields.filter((field) => field.arrayConfig).length > 1)).toEqual([])
  expect(file.fieldOverrides.filter(({ ttl }) => ttl)).toMatchObject([
    { collectionGroup: 'attempts', fieldPath: 'expireAt' },
  ])
})
