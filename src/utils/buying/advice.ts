import { rankQuotes } from '../catalog/quotes'
import type { Offer, Product, Quote } from '../model/catalog'
import { fen, type Fen } from '../money/fen'
import { recommend } from './comparison'
import { costOf, isUnavailable, type ReviewedLine } from './lines'

export interface Saving {
  offer: Offer
  amount: Fen
}

/** The quotes that undercut a line, lowest first. */
export function cheaperQuotes(line: ReviewedLine): Quote[] {
  if (!line.product || isUnavailable(line)) return []
  return rankQuotes(line.product.quotes).filter((quote) => quote.unitPrice < line.priceNow)
}

/** The cheapest of `rivals` that can supply this line on top of what the cart already takes from it. */
export function savingFor(line: ReviewedLine, rivals: readonly Offer[], cart: readonly ReviewedLine[]): Saving | null {
  if (isUnavailable(line)) return null
  const taken = (offer: Offer): number => cart.find((other) => other.offerId === offer.id)?.quantity ?? 0
  const cheaper = rivals
    .filter((offer) => offer.productId === line.productId && offer.unitPrice < line.priceNow)
    .filter((offer) => offer.stock >= line.quantity + taken(offer))
  const best = recommend(cheaper, { quantity: line.quantity, withinDays: null })?.offer
  return best ? { offer: best, amount: fen(line.total - costOf(best.unitPrice, line.quantity)) } : null
}

/** The same goods in one of the enterprise's own stores, while that has any. */
export function internalTwinOf(product: Product | null, candidates: readonly Product[]): Product | null {
  const twin = candidates.find(({ id }) => id === product?.internalProductId)
  return twin?.active && twin.lowestPrice !== null ? twin : null
}
