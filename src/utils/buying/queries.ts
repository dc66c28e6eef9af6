import type { QuerySpec } from '../data/query'
import { MAX_OFFERS_PER_PRODUCT } from '../limits'
import { MAX_SITES } from '../people/limits'
import type { Day } from '../time/calendar'

const MAX_OPEN_BUDGETS = 50

export const activeSitesQuery: QuerySpec = {
  collection: 'deliverySites',
  where: [['active', '==', true]],
  limit: MAX_SITES,
}

export function unexpiredBudgetsQuery(departmentId: string, today: Day): QuerySpec {
  return {
    collection: 'budgets',
    where: [
      ['departmentId', '==', departmentId],
      ['periodEnd', '>=', today],
    ],
    orderBy: [['periodEnd', 'asc']],
    limit: MAX_OPEN_BUDGETS,
  }
}

/** Takes up to `MAX_IN_VALUES` ids. */
export function activeOffersQuery(productIds: readonly string[]): QuerySpec {
  return {
    collection: 'offers',
    where: [
      ['productId', 'in', productIds],
      ['active', '==', true],
    ],
    limit: MAX_OFFERS_PER_PRODUCT * productIds.length,
  }
}
