import { checkInput, type Checked } from '../callables/fields'
import { ordersCallables, type RequestedLine } from '../callables/orders'
import type { Refusal } from '../callables/refusal'
import type { GoodsSummary, PassOverReason } from '../model/orders'
import type { Day } from '../time/calendar'
import type { ReviewedLine } from './lines'
import type { Submission } from './submitWithRechecks'

type CheckoutForm = Required<Omit<Submission, 'lines'>> & { passOverReasons: Record<string, PassOverReason | null> }

export function requestedLines(lines: readonly ReviewedLine[]): RequestedLine[] {
  return lines.map(({ productId, offerId, quantity, priceNow }) => ({
    productId,
    offerId,
    quantity,
    unitPrice: priceNow,
  }))
}

/** Checkout's fields as the server takes them, or what the server would refuse in them. */
export function submissionOf(lines: readonly ReviewedLine[], form: CheckoutForm, today: Day): Checked<Submission> {
  const { budgetId, budgetVersion, deliverySiteId, requiredBy, purpose, fromCart, passOverReasons } = form
  const checked = checkInput(ordersCallables.submitOrder.input, {
    ...{ budgetId, budgetVersion, deliverySiteId, requiredBy, purpose, fromCart },
    lines: requestedLines(lines).map((line) => ({ ...line, passOverReason: passOverReasons[line.offerId] ?? null })),
  })
  if (requiredBy === '' || requiredBy >= today) return checked
  const past: Refusal = { reason: 'required_by_past', field: 'requiredBy' }
  return { ok: false, refusals: [past, ...(checked.ok ? [] : checked.refusals)] }
}

export function goodsOf(lines: readonly ReviewedLine[]): GoodsSummary[] {
  return lines.map(({ product, name, quantity }) => ({
    productName: product?.name ?? name,
    productNameEn: product?.nameEn ?? '',
    imageUrl: product?.imageUrls[0] ?? '',
    quantity,
  }))
}
