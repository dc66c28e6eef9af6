import { FieldPath } from 'firebase-admin/firestore'
import { CatalogDraft } from '@/utils/catalog/admin/draft'
import * as plan from '@/utils/catalog/admin/suppliers'
import type { ManagedOffer, ManagedProduct, ManagedSupplier } from '@/utils/model/listings'
import type { Handler, ServerContext } from '../core/context'
import type { Reader } from '../core/reader'
import { changeCatalog } from './changeCatalog'

async function nextOffers(
  read: Reader,
  context: ServerContext,
  supplierId: string,
  after: string | null,
): Promise<{ draft: CatalogDraft; offers: ManagedOffer[] }> {
  const offers = await read.query<ManagedOffer>('offers', (query) => {
    const page = query.where('supplierId', '==', supplierId).orderBy(FieldPath.documentId()).limit(plan.OFFERS_PER_STEP)
    return after ? page.startAfter(after) : page
  })
  const products = await read.findAll<ManagedProduct>(
    'products',
    offers.map((offer) => offer.productId),
  )
  return { draft: new CatalogDraft(context, { products, offers }), offers }
}

export const saveSupplier: Handler<'saveSupplier'> = (input, context) =>
  changeCatalog(context, input.supplierId ? [`suppliers/${input.supplierId}`] : [], async (read) => {
    const [before, [namesake]] = await Promise.all([
      input.supplierId === null ? null : read.get<ManagedSupplier>('suppliers', input.supplierId),
      read.query<ManagedSupplier>('suppliers', (query) => query.where('name', '==', input.name).limit(1)),
    ])
    const { draft, offers } = before
      ? await nextOffers(read, context, before.id, null)
      : { draft: new CatalogDraft(context, {}), offers: [] }
    return { draft, result: plan.saveSupplier(draft, input, { before, namesake, firstOffers: offers }) }
  })

export const continueSupplierChange: Handler<'continueSupplierChange'> = ({ supplierId }, context) =>
  changeCatalog(context, [`suppliers/${supplierId}`], async (read) => {
    const supplier = await read.get<ManagedSupplier>('suppliers', supplierId)
    if (!supplier.spreadingAfter)
      return { draft: new CatalogDraft(context, {}), result: { supplierId, finished: true } }
    const { draft, offers } = await nextOffers(read, context, supplierId, supplier.spreadingAfter)
    return { draft, result: plan.spreadSupplier(draft, supplier, offers) }
  })
