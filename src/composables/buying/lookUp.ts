import { gatherAgain, gatherPasted } from '@/utils/buying/gather'
import type { Gathered } from '@/utils/buying/leftOut'
import type { PastedList } from '@/utils/buying/pastedList'
import { activeOffersQuery } from '@/utils/buying/queries'
import type { QuerySpec } from '@/utils/data/query'
import { MAX_ORDER_LINES } from '@/utils/limits'
import type { Offer, Product } from '@/utils/model/catalog'
import type { ManagedProduct } from '@/utils/model/listings'
import type { OrderLine } from '@/utils/model/orders'
import { readDocument, readQuery } from '../data/readOnce'

const VALUES_PER_QUERY = 30

async function readAll<Row>(collection: string, ids: readonly string[]): Promise<Row[]> {
  const rows = await Promise.all([...new Set(ids)].map((id) => readDocument<Row>(`${collection}/${id}`)))
  return rows.filter((row) => row !== null)
}

async function readAmong<Row>(values: readonly string[], queryOf: (some: string[]) => QuerySpec): Promise<Row[]> {
  const queries = Array.from({ length: Math.ceil(values.length / VALUES_PER_QUERY) }, (_, index) =>
    queryOf(values.slice(index * VALUES_PER_QUERY, (index + 1) * VALUES_PER_QUERY)),
  )
  // From the server, or a code that is merely not cached would be called unknown.
  return (await Promise.all(queries.map((query) => readQuery<Row>(query, { fromServer: true })))).flat()
}

/** Rejects when the order or its goods cannot be read. */
export async function lookUpOrder(orderId: string): Promise<Gathered> {
  const earlier = await readQuery<OrderLine>({ collection: `orders/${orderId}/lines`, limit: MAX_ORDER_LINES })
  if (earlier.length === 0) throw new Error(`The lines of order ${orderId} are not on this device`)
  const offers = await readAll<Offer>(
    'offers',
    earlier.map((line) => line.offerId),
  )
  const products = await readAll<Product>(
    'products',
    offers.map((offer) => offer.productId),
  )
  return gatherAgain(earlier, offers, products)
}

async function survivorOf(product: ManagedProduct): Promise<Product> {
  const target = product.joinedInto && (await readDocument<ManagedProduct>(`products/${product.joinedInto}`))
  return target ? survivorOf(target) : product
}

/** Rejects when the server cannot be reached. */
export async function lookUpCodes(pasted: PastedList): Promise<Gathered> {
  const found = await readAmong<ManagedProduct>(
    pasted.entries.map((entry) => entry.code),
    (codes) => ({ collection: 'products', where: [['code', 'in', codes]], limit: codes.length }),
  )
  const byCode = new Map(await Promise.all(found.map(async (one) => [one.code, await survivorOf(one)] as const)))
  const offers = await readAmong<Offer>([...new Set([...byCode.values()].map(({ id }) => id))], activeOffersQuery)
  return gatherPasted(pasted, byCode, offers)
}
