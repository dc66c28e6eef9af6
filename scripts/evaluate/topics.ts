import type { Topic } from '@/utils/support/topics'
import { matchTopic } from '@/utils/support/understanding/matchTopic'

export function evaluateTopics(input: unknown): Topic[] {
  if (!Array.isArray(input) || !input.every((question) => typeof question === 'string')) {
    throw new Error('For topics, the file must hold a list of questions, such as ["where is my order"].')
  }
  return input.map((question) => matchTopic(question).topic)
}
