import type { ProcurementType, ScenarioCode } from '../../model/catalog'
import type { Fen } from '../../money/fen'
import { categoryKeyOf, type SearchEntry } from './entries'

/** Whatever is left out or null does not narrow the search. */
export interface SearchFilters {
  procurementType?: ProcurementType | null
  scenario?: ScenarioCode | null
  category?: string | null
  minPrice?: Fen | null
  maxPrice?: Fen | null
  sort?: 'relevance' | 'price'
}

export function entryFilter(filters: SearchFilters): (entry: SearchEntry) => boolean {
  const { procurementType, scenario, category, minPrice, maxPrice } = filters
  const categoryKey = category && categoryKeyOf(category)
  const priced = (price: Fen | null): boolean =>
    price === null ? (minPrice ?? maxPrice ?? null) === null : price >= (minPrice ?? 0) && price <= (maxPrice ?? price)
  return (entry) =>
    (!procurementType || entry.procurementType === procurementType) &&
    (!scenario || entry.scenario === scenario) &&
    (!categoryKey || entry.categoryKey === categoryKey) &&
    priced(entry.lowestPrice)
}
