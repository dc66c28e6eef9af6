import { catalogCallables } from '@/utils/callables/catalog'
import type { Outcome } from '@/utils/callables/refusal'
import type { Offer } from '@/utils/model/catalog'
import type { OfferTerms } from '@/utils/model/listings'
import { useAction, type Action } from '../data/useAction'
import { useForm, type Form } from '../data/useForm'

type TypedTerms = { [Term in keyof OfferTerms]: OfferTerms[Term] | null }

export interface OfferForm {
  form: Form<TypedTerms, unknown>
  action: Action<'changeOffer'>
  submit: () => Promise<Outcome<{ riseWaits: boolean }>>
}

/** Only edited terms are sent, so that saving a price never puts back stock that an order has just taken. */
export function useOfferForm(offer: Offer, asSupplier: boolean): OfferForm {
  const { stock, minQty, deliveryDays } = offer
  const unitPrice = (asSupplier && offer.proposedPrice) || offer.unitPrice
  const shown: TypedTerms = { unitPrice, stock, minQty, deliveryDays }

  const action = useAction('changeOffer')
  const form = useForm(catalogCallables.changeOffer.input, () => ({ ...shown }), {
    toInput(values) {
      const edited = Object.entries(values).filter(([term, value]) => value !== shown[term as keyof OfferTerms])
      return {
        offerId: offer.id,
        ...Object.fromEntries(edited),
        ...(values.stock !== shown.stock && { stockSeen: shown.stock }),
      }
    },
  })

  async function submit(): Promise<Outcome<{ riseWaits: boolean }>> {
    const outcome = await form.submit(action)
    // The message has shown the new stock, so saving again is a decision made in the light of it.
    if (!outcome.ok && outcome.refusal.reason === 'stock_moved') shown.stock = Number(outcome.refusal.params?.stock)
    return outcome
  }

  return { form, action, submit }
}
