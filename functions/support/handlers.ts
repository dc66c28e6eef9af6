import type { supportCallables } from '@/utils/callables/support'
import type { Handlers } from '../core/context'

export const handlers: Handlers<typeof supportCallables> = {}
