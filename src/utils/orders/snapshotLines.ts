import { comparedQuotes } from '../catalog/quotes'
import { scenarioCodeOf } from '../model/catalog'
import { sequenceId, type OrderLine } from '../model/orders'
import { fen, sumFen } from '../money/fen'
import type { PricedLine } from './priceLines'

export function passesOverLowest(line: Pick<OrderLine, 'unitPrice' | 'comparedOffers'>): boolean {
  return line.comparedOffers.some((offer) => offer.unitPrice < line.unitPrice)
}

/** The lines as they are kept for good, each with the comparison that the catalogue gave at this moment. */
export function snapshotLines(orderId: string, priced: readonly PricedLine[]): OrderLine[] {
  return priced.map(({ offer, product, quantity, passOverReason }, index) => {
    const comparedOffers = comparedQuotes(product.quotes).map(({ offerId, supplierName, unitPrice, deliveryDays }) => ({
      offerId,
      supplierName,
      unitPrice,
      deliveryDays,
    }))
    const meanPrice = Math.floor(
      sumFen(comparedOffers, (rival) => rival.unitPrice) / Math.max(1, comparedOffers.length),
    )
    const passedOver = passesOverLowest({ unitPrice: offer.unitPrice, comparedOffers })
    return {
      id: sequenceId(index + 1),
      enterpriseId: offer.enterpriseId,
      orderId,
      offerId: offer.id,
      productId: product.id,
      productName: product.name,
      productNameEn: product.nameEn,
      unit: product.unit,
      unitEn: product.unitEn,
      imageUrl: product.imageUrls[0] ?? '',
      scenario: scenarioCodeOf(product.scenarioId),
      supplierId: offer.supplierId,
      supplierName: offer.supplierName,
      unitPrice: offer.unitPrice,
      quantity,
      lineTotal: fen(offer.unitPrice * quantity),
      deliveryDays: offer.deliveryDays,
      comparedOffers,
      passOverReason: (passedOver && passOverReason) || null,
      unitSaving: fen(Math.max(0, meanPrice - offer.unitPrice)),
    }
  })
}
