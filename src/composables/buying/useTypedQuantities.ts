import { shallowRef, type Ref } from 'vue'
import { readPreference, writePreference } from '@/services/preferences'
import { HOUR_MS, type Instant } from '@/utils/time/calendar'

const PREFERENCE = 'checkout.quantities'
/** Long enough to look something up. A later purchase of the same goods starts afresh. */
const KEPT_MS = HOUR_MS / 2

type Quantities = Record<string, number>

interface Kept {
  purchase: string
  at: Instant
  byOffer: Quantities
}

export interface TypedQuantities {
  byOffer: Readonly<Ref<Quantities>>
  restore: () => Promise<void>
  set: (offerId: string, quantity: number) => void
  forget: () => void
}

/** Quantities changed on a checkout that has no cart behind it, kept on the device across Back and a reload. */
export function useTypedQuantities(purchase: () => string): TypedQuantities {
  const byOffer = shallowRef<Quantities>({})
  return {
    byOffer,
    async restore() {
      const kept = await readPreference<Kept>(PREFERENCE)
      byOffer.value = kept?.purchase === purchase() && Date.now() - kept.at < KEPT_MS ? kept.byOffer : {}
    },
    set(offerId, quantity) {
      byOffer.value = { ...byOffer.value, [offerId]: quantity }
      void writePreference(PREFERENCE, { purchase: purchase(), at: Date.now(), byOffer: byOffer.value } satisfies Kept)
    },
    forget: () => void writePreference(PREFERENCE, null),
  }
}
