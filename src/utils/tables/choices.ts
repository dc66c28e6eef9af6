import { wordKey } from './headings'
import type { Choice } from './types'

export function findChoice<Value>(cell: string, choices: readonly Choice<Value>[]): Choice<Value> | undefined {
  // A sign such as "√" has no letters, and stands for itself.
  const keyOf = (text: string): string => wordKey(text) || text
  const key = keyOf(cell)
  return choices.find(({ value, label, aliases = [] }) =>
    [String(value), label.zh, label.en, ...aliases].some((name) => keyOf(name) === key),
  )
}
