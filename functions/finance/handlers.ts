import type { financeCallables } from '@/utils/callables/finance'
import type { Handlers } from '../core/context'

export const handlers: Handlers<typeof financeCallables> = {}
