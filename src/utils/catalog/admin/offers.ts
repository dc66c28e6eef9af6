import type { CheckedInputOf } from '../../callables'
import { refuse } from '../../callables/refusal'
import { priceListText } from '../../locales/priceList'
import { inBothLanguages } from '../../locales/translate'
import type { Offer, ProcurementType, Product, Supplier } from '../../model/catalog'
import type { ManagedOffer } from '../../model/listings'
import { hasRole, type User } from '../../model/people'
import type { AuditValue } from '../../model/records'
import type { Localized } from '../../model/stored'
import { formatYuan, type Fen } from '../../money/fen'
import { auditWrites } from '../../plans/audit'
import { noticeWrite } from '../../plans/notices'
import { buildOffer } from '../build'
import { PRICE_HISTORY_LENGTH } from '../limits'
import type { CatalogDraft } from './draft'
import { requireActive } from './products'

function audited({ unitPrice, proposedPrice, stock, minQty, deliveryDays, active }: Offer): Record<string, AuditValue> {
  return { unitPrice, proposedPrice, stock, minQty, deliveryDays, active }
}

function auditOffer(draft: CatalogDraft, before: Offer | null, after: Offer): void {
  const isRepriced = before?.unitPrice !== after.unitPrice || before.proposedPrice !== after.proposedPrice
  const target = { targetId: after.id, targetName: `${after.productName} · ${after.supplierName}` }
  const change = { before: before && audited(before), after: audited(after) }
  draft.write(...auditWrites(draft.context, { subject: isRepriced ? 'price' : 'catalog', ...target, ...change }))
}

/** The one way in which an offer's terms change, so that no price escapes its history or the audit trail. */
export function amendOffer(draft: CatalogDraft, before: ManagedOffer, change: Partial<ManagedOffer>): void {
  const after = { ...before, ...change }
  if (after.unitPrice !== before.unitPrice) {
    const point = { unitPrice: after.unitPrice, at: draft.context.now }
    after.priceHistory = [...before.priceHistory, point].slice(-PRICE_HISTORY_LENGTH)
  }
  if (after.proposedPrice !== null && after.proposedPrice <= after.unitPrice) after.proposedPrice = null
  draft.putOffer(after)
  auditOffer(draft, before, after)
}

export function requireSeller(supplier: Supplier, type: ProcurementType): void {
  const detail = { params: { name: supplier.name }, field: 'supplierId' }
  if (!supplier.active) refuse('supplier_is_archived', detail)
  if (supplier.kind !== type) refuse('supplier_of_other_type', detail)
}

export function isOfferedBy(product: Product, supplierId: string): boolean {
  return product.quotes.some((quote) => quote.supplierId === supplierId)
}

export function addOffer(draft: CatalogDraft, input: CheckedInputOf<'addOffer'>, supplier: Supplier): string {
  const product = draft.product(input.productId)
  requireActive(product)
  requireSeller(supplier, product.procurementType)
  if (isOfferedBy(product, supplier.id)) refuse('supplier_offers_already', { field: 'supplierId' })
  const offer = buildOffer(draft.context.newId(), product, supplier, input, draft.context.now)
  draft.putOffer(offer)
  auditOffer(draft, null, offer)
  return offer.id
}

export function setOfferActive(draft: CatalogDraft, offer: ManagedOffer, active: boolean, supplier: Supplier): void {
  if (active) requireSeller(supplier, draft.product(offer.productId).procurementType)
  amendOffer(draft, offer, { active, archivedWithSupplier: false, ...(!active && { proposedPrice: null }) })
}

function tellOfRise(
  draft: CatalogDraft,
  people: readonly User[],
  offer: Offer,
  price: Fen,
  title: Localized,
  link: string,
): void {
  const { enterprise, now } = draft.context
  const prices = { name: offer.productName, before: formatYuan(offer.unitPrice), after: formatYuan(price) }
  const notice = {
    enterpriseId: enterprise.id,
    title,
    body: inBothLanguages(priceListText, 'rise', prices),
    link,
    at: now,
  }
  for (const { id } of people) draft.write(noticeWrite(id, { id: `rise_${offer.id}_${now}`, ...notice }))
}

/** Whether a price that this person enters has to wait for a catalogue administrator. */
export function mustWait(actor: User, offer: Offer, unitPrice: Fen | undefined): unitPrice is Fen {
  return unitPrice !== undefined && unitPrice > offer.unitPrice && !hasRole(actor, 'catalog_admin')
}

export function changeOffer(
  draft: CatalogDraft,
  offer: ManagedOffer,
  input: CheckedInputOf<'changeOffer'>,
  administrators: readonly User[],
): { riseWaits: boolean } {
  const { actor } = draft.context
  const { unitPrice, stock = offer.stock, stockSeen, minQty = offer.minQty, deliveryDays = offer.deliveryDays } = input
  const isAdministrator = hasRole(actor, 'catalog_admin')
  if (!isAdministrator && actor.supplierId !== offer.supplierId) refuse('not_found')
  if (stockSeen !== undefined && stockSeen !== offer.stock)
    refuse('stock_moved', { field: 'stock', params: { stock: offer.stock } })

  const terms = { stock, minQty, deliveryDays }
  if (mustWait(actor, offer, unitPrice)) {
    amendOffer(draft, offer, { ...terms, proposedPrice: unitPrice })
    const title = inBothLanguages(priceListText, 'riseAsked', { supplier: offer.supplierName })
    if (unitPrice !== offer.proposedPrice)
      tellOfRise(draft, administrators, offer, unitPrice, title, '/catalog?view=rises')
    return { riseWaits: true }
  }
  // A supplier who names today's price, or a lower one, has withdrawn the rise.
  const price =
    input.unitPrice === undefined
      ? {}
      : { unitPrice: input.unitPrice, ...(!isAdministrator && { proposedPrice: null }) }
  amendOffer(draft, offer, { ...terms, ...price })
  return { riseWaits: false }
}

export function decidePriceRise(
  draft: CatalogDraft,
  offer: ManagedOffer,
  { proposedPrice, accept }: CheckedInputOf<'decidePriceRise'>,
  supplierStaff: readonly User[],
): void {
  if (offer.proposedPrice !== proposedPrice) refuse('price_rise_changed')
  amendOffer(draft, offer, { proposedPrice: null, unitPrice: accept ? proposedPrice : offer.unitPrice })
  const title = inBothLanguages(priceListText, accept ? 'riseAccepted' : 'riseDeclined')
  tellOfRise(draft, supplierStaff, offer, proposedPrice, title, '/my-offers')
}
