import { quoteOf, withOffers } from '../catalog/quotes'
import { searchEntryWrites } from '../catalog/search/shards'
import type { Offer, Product } from '../model/catalog'
import { set, update, type Write } from '../plans/plan'

/** Units going back to each offer's stock, by offer id. Negative to reserve. */
export type StockMoves = Map<string, number>

function moved(offers: readonly Offer[], moves: StockMoves): Offer[] {
  return offers.map((offer) => ({ ...offer, stock: offer.stock + (moves.get(offer.id) ?? 0) }))
}

/** The products whose lowest price and offer count change, because an offer sells out or comes back. */
export function productsAffectedBy(offers: readonly Offer[], moves: StockMoves): string[] {
  const wasInStock = new Map(offers.map((offer) => [offer.id, quoteOf(offer).inStock]))
  return moved(offers, moves)
    .filter((offer) => quoteOf(offer).inStock !== wasInStock.get(offer.id))
    .map((offer) => offer.productId)
}

export function stockWrites(offers: readonly Offer[], products: readonly Product[], moves: StockMoves): Write[] {
  const after = moved(offers, moves)
  const affectedIds = productsAffectedBy(offers, moves)
  const affected = products.filter((product) => affectedIds.includes(product.id))
  const offersOf = (product: Product): Offer[] => after.filter((offer) => offer.productId === product.id)
  const revised = affected.map((product) => ({ ...product, ...withOffers(product, offersOf(product)) }))
  return [
    ...after.map(({ id, stock }) => update<Offer>('offers', id, { stock })),
    ...revised.map((product) => set('products', product)),
    ...searchEntryWrites(revised, affected),
  ]
}
