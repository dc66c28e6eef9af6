import type { Candidate } from '@/utils/callables/organisation'
import { refuse } from '@/utils/callables/refusal'
import type { Supplier } from '@/utils/model/catalog'
import { hasRole, type User } from '@/utils/model/people'
import { MAX_CANDIDATES } from '@/utils/people/limits'
import * as rows from '@/utils/people/planImport'
import * as plan from '@/utils/people/planPerson'
import { searchKeyword } from '@/utils/people/search'
import type { Handler } from '../core/context'
import { changeDirectory, only, readDirectory, saveInDirectory } from './changeDirectory'

/** Firestore tests one array in a query, so role and name cannot both narrow it. */
const CANDIDATES_READ = 200

export const savePerson: Handler<'savePerson'> = (input, context) => {
  const wanted = { userIds: [input.userId, input.successorId], emails: [input.email], supplierIds: [input.supplierId] }
  return saveInDirectory(context, wanted, (directory) => only(plan.savePerson(directory, input)))
}

export const deactivatePerson: Handler<'deactivatePerson'> = ({ userId, successorId }, context) =>
  saveInDirectory(context, { userIds: [userId, successorId] }, (directory) =>
    only(plan.setActive(directory, userId, false, successorId)),
  )

export const handOverOrders: Handler<'handOverOrders'> = ({ userId, successorId }, context) =>
  saveInDirectory(context, { userIds: [userId, successorId] }, (directory) =>
    only(plan.handOverOrders(directory, userId, successorId)),
  )

export const reactivatePerson: Handler<'reactivatePerson'> = ({ userId }, context) =>
  saveInDirectory(context, { userIds: [userId] }, (directory) => only(plan.setActive(directory, userId, true, null)))

export const withdrawInvitation: Handler<'withdrawInvitation'> = ({ userId }, context) =>
  saveInDirectory(context, { userIds: [userId] }, (directory) => only(plan.withdrawInvitation(directory, userId)))

export const importPeople: Handler<'importPeople'> = async (input, context) => {
  const namesSuppliers = input.rows.some(({ supplier }) => supplier)
  const suppliers = namesSuppliers ? await context.read.query<Supplier>('suppliers', (all) => all) : []
  const wanted = { emails: input.rows.map(({ email }) => email), supplierIds: suppliers.map(({ id }) => id) }
  if (input.dryRun) return rows.importPeople(await readDirectory(context, wanted), input.rows)
  return (await changeDirectory(context, wanted, (directory) => only(rows.importPeople(directory, input.rows)))).result
}

export const candidateOf = ({ id, name, email, invited }: User): Candidate => ({ id, name, email, invited })

export const findCandidates: Handler<'findCandidates'> = async ({ role, text, withInvited }, { actor, read }) => {
  if (!hasRole(actor, 'org_admin') && (role !== 'approver' || withInvited)) refuse('not_allowed')
  const keyword = searchKeyword(text)
  const found = await read.query<User>('users', (users) =>
    users
      .where(keyword ? 'keywords' : 'roles', 'array-contains', keyword || role)
      .orderBy('name')
      .limit(CANDIDATES_READ),
  )
  return found
    .filter((user) => hasRole(user, role) && (user.active || (withInvited && user.invited)))
    .slice(0, MAX_CANDIDATES)
    .map(candidateOf)
}
