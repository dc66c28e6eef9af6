import { getAuth } from 'firebase-admin/auth'
import { set } from '@/utils/plans/plan'
import { commitWrites } from '../../functions/core/writer'
import { DEMO_COMPANIES } from './companies'
import { enterpriseOf, usersOf } from './organisation'

/** Gives each demo person an account with their enterprise's provider, and a row in the sign-in picker. */
export async function createAccounts(): Promise<void> {
  const accounts = DEMO_COMPANIES.flatMap((company) => {
    const { name: enterpriseName, providerId } = enterpriseOf(company)
    return usersOf(company).map(({ id, email, name, roles }) => ({
      id,
      enterpriseName,
      providerId,
      email,
      name,
      roles,
    }))
  })
  await commitWrites(accounts.map((account, order) => set('demoAccounts', { ...account, order })))

  const auth = getAuth()
  const { users: existing } = await auth.getUsers(accounts.map(({ id }) => ({ uid: id })))
  const { errors } = await auth.importUsers(
    accounts
      .filter(({ id }) => !existing.some(({ uid }) => uid === id))
      .map(({ id: uid, providerId, email, name: displayName }) => ({
        uid,
        email,
        emailVerified: true,
        displayName,
        providerData: [{ uid, providerId, email, displayName }],
      })),
  )
  if (errors[0]) throw new Error(`A demo account could not be created: ${errors[0].error.message}`)
}
