import { Refused } from '@/utils/callables/refusal'
import type { Ask, ImportKind, RowOutcome } from '@/utils/imports/kind'
import { sendRows } from '@/utils/imports/sendRows'
import type { Role, User } from '@/utils/model/people'
import type { Numbered } from '@/utils/tables/types'
import { database } from '../../../functions/core/database'
import { callAs } from '../../../functions/dispatch'
import { connectToBackend } from '../../lib/backend'
import { explain } from './output'

interface Destination {
  /** The e-mail address of the administrator whom the audit trail will name. */
  as?: string
  firebase?: boolean
}

/** Without `--as`, only a demo enterprise is ever chosen: real changes are never put down to someone by a guess. */
async function findActor(role: Role, email: string | undefined): Promise<User> {
  const users = database().collection('users')
  const query = email
    ? users.where('email', '==', email.trim().toLowerCase())
    : users.where('roles', 'array-contains', role)
  const holders = (await query.get()).docs
    .map((user) => user.data() as User)
    .filter((user) => user.active && user.roles.includes(role))
  const [actor] = holders
  if (!actor)
    throw new Error(
      email
        ? `No active ${role} has the address ${email}.`
        : `Nobody is a ${role} yet. Run npm start once, or create an enterprise.`,
    )
  if (holders.length === 1 && email) return actor

  const isOneEnterprise = holders.every(({ enterpriseId }) => enterpriseId === actor.enterpriseId)
  if (isOneEnterprise && (await database().doc(`enterprises/${actor.enterpriseId}`).get()).get('isDemo')) return actor
  throw new Error(
    email
      ? `${email} is a ${role} in several enterprises.`
      : `Say who is importing: --as EMAIL, the address of a ${role}.`,
  )
}

/** Imports through the same handlers, with the same checks, as the screen. */
export async function upload(
  kind: ImportKind,
  rows: Numbered<object>[],
  destination: Destination,
): Promise<RowOutcome[]> {
  await connectToBackend(destination)
  const actor = await findActor(kind.role, destination.as)
  console.error(`Importing as ${actor.name} <${actor.email}>.`)
  const ask: Ask = (name, input) => callAs(actor.id, name, input)

  const outcomes: RowOutcome[] = []
  try {
    for await (const chunk of sendRows(kind, (await kind.prepare?.(rows, ask)) ?? rows, { ask, dryRun: false })) {
      outcomes.push(...chunk)
      if (process.stderr.isTTY) process.stderr.write(`${outcomes.length} of ${rows.length} rows\r`)
    }
    return outcomes
  } catch (error) {
    const cause = error instanceof Refused ? explain(error.refusal) : String(error)
    throw new Error(`Stopped after ${outcomes.length} of ${rows.length} rows; running it again is safe. ${cause}`, {
      cause: error,
    })
  }
}
