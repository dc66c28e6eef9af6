import { expect, it } from 'vitest'
import { shownMessages } from './shownMessages'

it('shows each message once, and those not yet taken in last, however early their clock', () => {
  const stored = [
    { id: 'answer', state: 'sent', sentAt: 200 },
    { id: 'question', state: 'sent', sentAt: 100 },
    { id: 'queued', state: 'pending', sentAt: 6 },
  ]
  const outbox = [
    { id: 'question', state: 'pending', sentAt: 4 },
    { id: 'refused', state: 'failed', sentAt: 5 },
  ]
  expect(shownMessages(stored, outbox).map(({ id }) => id)).toEqual(['question', 'answer', 'refused', 'queued'])
})
