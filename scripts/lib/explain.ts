import type { Refusal } from '@/utils/callables/refusal'
import { refusalText } from '@/utils/locales/refusals'
import { translate } from '@/utils/locales/translate'

export function explain({ reason, params }: Refusal): string {
  return translate(refusalText, 'en', reason, params)
}
