import type { Supplier } from '@/utils/model/catalog'
import type { Instant } from '@/utils/time/calendar'
import { forEachEnterprise, type ServerContext } from '../core/context'
import { spreadFurther } from './suppliers'

/** Carries a supplier's new name or state to the rest of its offers, where the page that began it was closed. */
export async function finishSupplierChanges(context: ServerContext): Promise<void> {
  for (const { id } of await context.read.query<Supplier>('suppliers', (all) => all.where('spreadingAfter', '>', ''))) {
    for (let finished = false; !finished;) finished = (await spreadFurther(context, id)).finished
  }
}

export function runCatalogJobs(now: Instant): Promise<void> {
  return forEachEnterprise(now, finishSupplierChanges)
}
