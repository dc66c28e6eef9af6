import type { Query } from 'firebase-admin/firestore'
import type { Candidate } from '@/utils/callables/organisation'
import { standingOf, type Department, type Role, type User } from '@/utils/model/people'
import { chainOf } from '@/utils/people/hierarchy'
import type { Handler, ServerContext } from '../core/context'
import { database } from '../core/database'
import { holdersOf } from './findUsers'
import { candidateOf } from './people'
import { leaversOf, openOrdersOf } from './rerouteOrders'

const HOLDERS_READ = 10

async function unattendedAmong({ read, enterprise }: ServerContext, departments: Department[]): Promise<string[]> {
  const { fallbackApproverId } = enterprise.approval
  const postHolders = [
    ...departments.flatMap(({ approverUserIds }) => approverUserIds),
    fallbackApproverId ?? [],
  ].flat()
  const ready = new Set(
    (await read.findAll<User>('users', postHolders)).flatMap(({ id, active }) => (active ? id : [])),
  )
  if (fallbackApproverId && ready.has(fallbackApproverId)) return []
  const byId = new Map(departments.map((department) => [department.id, department]))
  return departments
    .filter(({ id }) => !chainOf(byId, id).some(({ approverUserIds }) => approverUserIds.some((one) => ready.has(one))))
    .map(({ name }) => name)
}

export const readSetup: Handler<'readSetup'> = async (_, context) => {
  const { read, enterprise } = context
  const all = (collection: string): Query =>
    database().collection(collection).where('enterpriseId', '==', enterprise.id)
  const count = async (query: Query): Promise<number> => (await query.count().get()).data().count
  const holders = async (role: Role): Promise<Candidate[]> =>
    (await holdersOf(read, role, HOLDERS_READ)).filter((user) => standingOf(user) !== 'deactivated').map(candidateOf)
  const withOpenOrders = async (user: User): Promise<Candidate[]> =>
    (await count(openOrdersOf(all('orders'), user.id))) > 0 ? [candidateOf(user)] : []

  const [
    departments,
    budgetAdmins,
    catalogAdmins,
    leavers,
    people,
    invitations,
    sites,
    budgets,
    products,
    withoutApprover,
  ] = await Promise.all([
    read.query<Department>('departments', (query) => query),
    holders('budget_admin'),
    holders('catalog_admin'),
    leaversOf(read),
    count(all('users').where('active', '==', true)),
    count(all('users').where('invited', '==', true)),
    count(all('deliverySites').where('active', '==', true)),
    count(all('budgets').where('closed', '==', false)),
    count(all('products')),
    count(all('orders').where('status', '==', 'pending_approval').where('deciderIds', '==', [])),
  ])
  return {
    counts: { departments: departments.length, people, invitations, sites, budgets, products, withoutApprover },
    unattended: await unattendedAmong(context, departments),
    budgetAdmins,
    catalogAdmins,
    leavers: (await Promise.all(leavers.map(withOpenOrders))).flat(),
  }
}
