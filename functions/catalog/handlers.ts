import type { catalogCallables } from '@/utils/callables/catalog'
import type { Handlers } from '../core/context'

export const handlers: Handlers<typeof catalogCallables> = {}
