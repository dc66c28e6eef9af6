import { productQuery } from '@/utils/buying/productQuery'
import { activeOffersQuery, activeSitesQuery } from '@/utils/buying/queries'
import { PROCUREMENT_TYPES, SCENARIO_CODES, scenarioIdOf, type Product } from '@/utils/model/catalog'
import { readQuery } from '../data/readOnce'
import { useSession } from '../session/useSession'

const FIRST_PAGE = 21

/** The first page of every scenario with its offers, and what Checkout needs, so that they open offline. */
export async function prefetch(): Promise<void> {
  const session = useSession()
  if (!session.hasRole('buyer')) return
  await Promise.all([readQuery(activeSitesQuery), readQuery({ collection: 'scenarios', limit: SCENARIO_CODES.length })])

  // One list at a time, to leave the connection free for whatever the user opens meanwhile.
  for (const procurementType of PROCUREMENT_TYPES) {
    for (const code of SCENARIO_CODES) {
      const shelf = { scenarioId: scenarioIdOf(session.enterprise.id, code), procurementType, category: '' }
      const query = productQuery({ ...shelf, sort: 'price', minPrice: null, maxPrice: null }, session.locale)
      const products = await readQuery<Product>({ ...query, limit: FIRST_PAGE })
      if (products.length > 0) await readQuery(activeOffersQuery(products.map(({ id }) => id)))
    }
  }
}
