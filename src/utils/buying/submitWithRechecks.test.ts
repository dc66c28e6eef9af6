import { expect, it, vi } from 'vitest'
import { submitWithRechecks } from './submitWithRechecks'

const submission = { budgetId: 'b', budgetVersion: 1, lines: [] }
const seen = { total: 300_00, decision: { outcome: 'approved', warn: false } }
const order = { orderId: 'o' }
const refused = (reason) => ({ ok: false, refusal: { reason } })

/** A server whose budget is at `version`. */
function callsFor(version, check = {}) {
  return {
    submit: vi.fn(async ({ budgetVersion }) =>
      budgetVersion === version ? { ok: true, value: order } : refused('stale_version'),
    ),
    check: vi.fn(async () => ({ ok: true, value: { ...seen, budgetVersion: version, ...check } })),
    wait: vi.fn(async () => {}),
    random: () => 0.5,
  }
}

it('asks nothing more when the version is current', async () => {
  const calls = callsFor(1)
  expect(await submitWithRechecks(submission, seen, calls)).toEqual({ kind: 'submitted', order })
  expect(calls.check).not.toHaveBeenCalled()
})

it('resubmits by itself, after a pause, when the verdict is the one that the buyer saw', async () => {
  const calls = callsFor(4)
  expect(await submitWithRechecks(submission, seen, calls)).toEqual({ kind: 'submitted', order })
  expect(calls.submit.mock.calls.map(([sent]) => sent.budgetVersion)).toEqual([1, 4])
  expect(calls.wait).toHaveBeenCalledOnce()
})

it.each([
  ['total', { total: 300_01 }],
  ['decision', { decision: { outcome: 'blocked', shortfall: 1 } }],
  ['warning', { decision: { outcome: 'approved', warn: true } }],
])('asks the buyer when the %s has changed', async (_, change) => {
  const calls = callsFor(2, change)
  expect(await submitWithRechecks(submission, seen, calls)).toMatchObject({ kind: 'changed', check: change })
  expect(calls.submit).toHaveBeenCalledOnce()
})

it('passes on any other refusal at once', async () => {
  const calls = { ...callsFor(1), submit: async () => refused('retry') }
  expect(await submitWithRechecks(submission, seen, calls)).toEqual({ kind: 'refused', refusal: { reason: 'retry' } })
  expect(calls.check).not.toHaveBeenCalled()
})

it('gives up on a budget that never holds still', async () => {
  const calls = { ...callsFor(1), submit: async () => refused('stale_version') }
  expect(await submitWithRechecks(submission, seen, calls)).toMatchObject({ refusal: { reason: 'stale_version' } })
})
