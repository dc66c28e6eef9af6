import type { sessionCallables } from '@/utils/callables/session'
import type { Handlers } from '../core/context'

export const handlers: Handlers<typeof sessionCallables> = {}
