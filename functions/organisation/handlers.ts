import type { organisationCallables } from '@/utils/callables/organisation'
import type { Handlers } from '../core/context'

export const handlers: Handlers<typeof organisationCallables> = {}
