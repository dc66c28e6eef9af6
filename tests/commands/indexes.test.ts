import { expect, it } from 'vitest'
import { database } from '../../functions/core/database'
import { runScript } from './support'

const IS_INNER_RUN = Boolean(process.env.PROCUREMENT_UNINDEXED_QUERY)

// The test runs this file again, on an emulator of its own, where it only makes the query.
it.runIf(IS_INNER_RUN)('makes a query that has no index', async () => {
  const orders = database().collection('orders').where('enterpriseId', '==', 'any')
  expect((await orders.orderBy('total', 'desc').get()).empty).toBe(true)
})

it.runIf(!IS_INNER_RUN)(
  'fails the server tests when a query has no index, and names the index',
  { timeout: 300_000 },
  async () => {
    const env = { PROCUREMENT_UNINDEXED_QUERY: '1', ADD_INDEXES: '', NO_COLOR: '1' }
    const { code, output } = await runScript('test:server', ['tests/commands/indexes.test.ts'], env)
    expect(output).toContain('1 passed')
    expect(output).toContain('orders: enterpriseId ascending, total descending')
    expect(code).toBe(1)
  },
)
