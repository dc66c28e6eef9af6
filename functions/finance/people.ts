import type { Role, User } from '@/utils/model/people'
import type { Reader } from '../core/reader'

const activeIds = (users: readonly User[]): string[] => users.filter((user) => user.active).map((user) => user.id)

export async function idsOfRole(read: Reader, role: Role): Promise<string[]> {
  return activeIds(await read.query<User>('users', (users) => users.where('roles', 'array-contains', role)))
}

/** A supplier's own staff or, if it has none, the catalogue administrators who act for it. */
export async function sellerIdsOf(read: Reader, supplierId: string): Promise<string[]> {
  const staff = activeIds(await read.query<User>('users', (users) => users.where('supplierId', '==', supplierId)))
  return staff.length > 0 ? staff : idsOfRole(read, 'catalog_admin')
}
