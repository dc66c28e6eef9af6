import { computed } from 'vue'
import { sourcesById } from '@/utils/buying/lookUpQueries'
import { withinEnterprise } from '@/utils/data/query'
import type { Offer, Product } from '@/utils/model/catalog'
import { useListeners, type LiveRows } from '../data/useListeners'
import { useSession } from '../session/useSession'
import { useHandOver } from './useHandOver'

interface Documents {
  offers: Offer
  products: Product
}

/** Live offers or products in no order, for as many ids as a full cart has. Until `fromCache` ends, some may be missing. */
export function useCatalogDocuments<Collection extends keyof Documents>(
  collection: Collection,
  ids: () => readonly string[],
): LiveRows<Documents[Collection]> {
  const session = useSession()
  const sources = computed(() =>
    sourcesById(collection, ids()).map((source) =>
      typeof source === 'string' ? source : withinEnterprise(source, session.enterprise.id),
    ),
  )
  useHandOver(() => sources.value.filter((source) => typeof source !== 'string'))
  return useListeners(
    () => sources.value,
    () => collection,
  )
}
