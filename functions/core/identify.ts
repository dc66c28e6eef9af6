import { refuse } from '@/utils/callables/refusal'
import { hasRole, type Enterprise, type Role, type User } from '@/utils/model/people'
import { DATA_FORMAT_VERSION } from '@/utils/model/stored'
import { documentLoader } from './reader'

// Only a guess at which enterprise to fetch beside the profile. Both are read afresh for every request.
const lastEnterpriseIds = new Map<string, string>()

export async function identify(uid: string, roles: readonly Role[]): Promise<{ actor: User; enterprise: Enterprise }> {
  const load = documentLoader()
  const guess = lastEnterpriseIds.get(uid)
  const [profile, guessed] = await Promise.all([load(`users/${uid}`), guess && load(`enterprises/${guess}`)])

  const actor = (profile as User | undefined) ?? refuse('no_profile')
  if (!actor.active) refuse('deactivated')
  if (!hasRole(actor, ...roles)) refuse('not_allowed')

  lastEnterpriseIds.set(uid, actor.enterpriseId)
  const enterprise = guess === actor.enterpriseId ? guessed : await load(`enterprises/${actor.enterpriseId}`)
  // An older release, deployed by mistake, must not rewrite documents whose shape it does not know.
  if ((enterprise as Enterprise).formatVersion > DATA_FORMAT_VERSION) refuse('newer_data')
  return { actor, enterprise: enterprise as Enterprise }
}
