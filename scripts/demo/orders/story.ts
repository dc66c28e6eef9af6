import type { PassOverReason } from '@/utils/model/orders'
import type { DemoCompany } from '../companies'
import type { DemoUser } from '../ids'

/** `day` counts from the day of submitting. Without a supplier, each of the order's suppliers takes the step. */
export type Step = { day: number } & (
  | { act: 'approve' | 'reject'; comment: string }
  | { act: 'cancel' | 'receive' }
  | { act: 'accept'; supplier?: string }
  | { act: 'ship'; supplier?: string; only?: { line: number; quantity: number } }
  | { act: 'decline'; supplier: string; reason: string }
  | { act: 'close'; reason: string }
)

export type StoryLine = [product: string, supplier: string, quantity: number, passOverReason?: PassOverReason]

/** One order's life. Every step falls before the day of seeding. */
export interface Story {
  daysAgo: number
  purpose: string
  lines: StoryLine[]
  steps: Step[]
}

/** The orders that one person charged to one budget, whichever year's. */
export interface OrderBook {
  company: DemoCompany
  buyer: DemoUser
  budget: string
  site: string
  stories: Story[]
}

export function order(daysAgo: number, purpose: string, lines: StoryLine[], ...steps: (Step | Step[])[]): Story {
  return { daysAgo, purpose, lines, steps: steps.flat() }
}

export function approved(comment = ''): Step {
  return { day: 0, act: 'approve', comment }
}

export const accepted: Step = { day: 0, act: 'accept' }
export const shipped: Step[] = [accepted, { day: 1, act: 'ship' }]

export function deliveredIn(days: number): Step[] {
  return [accepted, { day: days - 1, act: 'ship' }, { day: days, act: 'receive' }]
}
