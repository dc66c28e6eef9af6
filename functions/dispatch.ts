import { callables, type CallableName, type InputOf, type ResultOf } from '@/utils/callables'
import { catalogCallables } from '@/utils/callables/catalog'
import type { Access } from '@/utils/callables/define'
import type { CallRequest } from '@/utils/callables/endpoints'
import { checkInput, idField } from '@/utils/callables/fields'
import { financeCallables } from '@/utils/callables/finance'
import { ordersCallables } from '@/utils/callables/orders'
import { organisationCallables } from '@/utils/callables/organisation'
import { refuse, Refused } from '@/utils/callables/refusal'
import { sessionCallables } from '@/utils/callables/session'
import { supportCallables } from '@/utils/callables/support'
import type { Role } from '@/utils/model/people'
import { isAcceptedProvider, providerOf } from '@/utils/people/signInProvider'
import type { Instant } from '@/utils/time/calendar'
import { attemptLog } from './core/attempts'
import { systemContext, type Caller, type HandlerContext } from './core/context'
import { newId } from './core/database'
import { identify } from './core/identify'

type AnyHandler = (input: unknown, context: Caller | HandlerContext) => Promise<unknown>

// Loaded on demand, so that an instance which submits orders never loads the code for imports or the bot.
const subjects: [object, () => Promise<{ handlers: object }>][] = [
  [ordersCallables, () => import('./orders/handlers')],
  [catalogCallables, () => import('./catalog/handlers')],
  [financeCallables, () => import('./finance/handlers')],
  [organisationCallables, () => import('./organisation/handlers')],
  [sessionCallables, () => import('./session/handlers')],
  [supportCallables, () => import('./support/handlers')],
]

async function handlerContext(request: CallRequest, caller: Caller, roles: readonly Role[]): Promise<HandlerContext> {
  const { uid, token } = caller.auth ?? refuse('signed_out')
  const { actor, enterprise } = await identify(uid, roles)
  const provider = providerOf(token)
  if (!isAcceptedProvider(provider, actor, enterprise))
    refuse('wrong_provider', { params: { email: actor.email, provider } })

  const context = { ...systemContext(enterprise, caller.now), actor }
  const attempts = attemptLog(request, context)
  return {
    ...context,
    attempts,
    transact: (locks, planner, step) => context.transact(locks, attempts.once(planner, step)),
  }
}

/** The one way into every callable: profile, role, schema, then the handler. It throws `Refused`. */
export async function dispatch(request: CallRequest, caller: Caller): Promise<unknown> {
  const { name, attemptId } = request
  const subject = subjects.find(([names]) => typeof name === 'string' && Object.hasOwn(names, name))
  if (!subject) refuse('invalid_input', { field: 'name' })

  const access = callables[name].access as Access
  if (access !== 'public' && !caller.auth) refuse('signed_out')
  const context = typeof access === 'string' ? caller : await handlerContext(request, caller, access)

  if (!checkInput(idField, attemptId).ok) refuse('invalid_input', { field: 'attemptId' })
  const input = checkInput(callables[name].input, request.input)
  if (!input.ok) throw new Refused(input.refusals[0])

  const { handlers } = await subject[1]()
  return (handlers as Record<CallableName, AnyHandler>)[name](input.value, context)
}

export interface CallOptions {
  now?: Instant
  attemptId?: string
  token?: NonNullable<Caller['auth']>['token']
}

/** A callable without HTTP, for commands and tests. It runs every check that a request from the app does. */
export function callAs<Name extends CallableName>(
  uid: string,
  name: Name,
  input: InputOf<Name>,
  { now = Date.now(), attemptId = newId(), token = {} }: CallOptions = {},
): Promise<ResultOf<Name>> {
  return dispatch({ name, input, attemptId }, { auth: { uid, token }, now }) as Promise<ResultOf<Name>>
}
