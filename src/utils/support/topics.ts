export const TOPICS = [
  'order_status',
  'approval_delay',
  'rejection',
  'budget',
  'price_changed',
  'cancel_order',
  'change_order',
  'delete_order',
  'delivery_address',
  'goods_problem',
  'return_refund',
  'invoice',
  'how_to_order',
  'find_product',
  'account_access',
  'agent',
  'smalltalk',
  'unknown',
] as const
export type Topic = (typeof TOPICS)[number]

/** The topics that the bot has an answer for, and can offer as a choice. */
export type HelpTopic = Exclude<Topic, 'smalltalk' | 'unknown'>

export function isHelpTopic(topic: string): topic is HelpTopic {
  return topic !== 'smalltalk' && topic !== 'unknown' && (TOPICS as readonly string[]).includes(topic)
}

/** The topics whose answer depends on which order is meant. */
const ORDER_TOPICS = [
  'order_status',
  'approval_delay',
  'rejection',
  'cancel_order',
  'change_order',
  'delete_order',
  'delivery_address',
  'goods_problem',
  'return_refund',
  'invoice',
] as const satisfies Topic[]
export type OrderTopic = (typeof ORDER_TOPICS)[number]

export function isOrderTopic(topic: string | null): topic is OrderTopic {
  return (ORDER_TOPICS as readonly (string | null)[]).includes(topic)
}
