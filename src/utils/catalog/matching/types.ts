/** What a supplier says of some goods. Only the name is sure to be there. */
export interface Listing {
  name: string
  brand?: string | null
  model?: string | null
  spec?: string | null
  category?: string | null
  barcode?: string | null
  unit?: string | null
  /** In fen. */
  unitPrice?: number | null
}

/** `same` is joined unasked, and `likely` waits for a person. */
export type Verdict = 'same' | 'likely' | 'different'

export type MatchReason =
  | 'same_barcode'
  | 'same_model'
  | 'same_brand'
  | 'same_name'
  | 'similar_name'
  | 'same_size'
  | 'different_barcode'
  | 'different_model'
  | 'different_brand'
  | 'different_colour'
  | 'different_size'
  | 'different_pack'
  | 'different_name'
  | 'price_gap'

export interface Comparison {
  verdict: Verdict
  /** From 0 to 1. */
  score: number
  reasons: MatchReason[]
}

export interface Match<Item> extends Comparison {
  item: Item
}
