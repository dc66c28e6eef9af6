import type { Offer, Quote, QuoteSummary } from '../model/catalog'

const COMPARED_OFFERS = 3

export function quoteOf(offer: Offer): Quote {
  const { id, supplierId, supplierName, unitPrice, deliveryDays, minQty, stock } = offer
  // Stock below the minimum order cannot be bought at all.
  return { offerId: id, supplierId, supplierName, unitPrice, deliveryDays, minQty, inStock: stock >= minQty }
}

/** Each supplier's best quote in stock, by unit price and then delivery days. */
export function rankQuotes(quotes: readonly Quote[]): Quote[] {
  const ranked = quotes
    .filter((quote) => quote.inStock)
    .sort((a, b) => a.unitPrice - b.unitPrice || a.deliveryDays - b.deliveryDays || a.offerId.localeCompare(b.offerId))
  return ranked.filter((quote, index) => ranked.findIndex((best) => best.supplierId === quote.supplierId) === index)
}

/** What the comparison panel shows, and what an order line keeps as evidence. */
export function comparedQuotes(quotes: readonly Quote[]): Quote[] {
  return rankQuotes(quotes).slice(0, COMPARED_OFFERS)
}

export function summarizeQuotes(quotes: Quote[]): QuoteSummary {
  const ranked = rankQuotes(quotes)
  return { quotes, lowestPrice: ranked[0]?.unitPrice ?? null, offerCount: ranked.length }
}

/** A product's summary once these offers of it have been added, changed or archived. */
export function withOffers({ quotes }: Pick<QuoteSummary, 'quotes'>, changed: readonly Offer[]): QuoteSummary {
  const untouched = quotes.filter((quote) => !changed.some((offer) => offer.id === quote.offerId))
  return summarizeQuotes([...untouched, ...changed.filter((offer) => offer.active).map(quoteOf)])
}
