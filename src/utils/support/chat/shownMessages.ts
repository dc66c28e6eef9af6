import type { ChatMessage, UserMessage } from '../../model/support'

/**
 * The chat in reading order. What the server has taken in comes first, by its clock; the rest follows, by the device's,
 * so a wrong clock cannot put a new message among the old ones.
 */
export function shownMessages(stored: readonly ChatMessage[], outbox: readonly UserMessage[] = []): ChatMessage[] {
  const storedIds = new Set(stored.map(({ id }) => id))
  return [...stored, ...outbox.filter(({ id }) => !storedIds.has(id))].sort(
    (a, b) => Number(a.state !== 'sent') - Number(b.state !== 'sent') || a.sentAt - b.sentAt,
  )
}
