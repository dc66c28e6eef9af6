import type { User } from '@/utils/model/people'
import type { Reader } from '../core/reader'

export async function readFinanceIds(read: Reader): Promise<string[]> {
  const users = await read.query<User>('users', (all) => all.where('roles', 'array-contains', 'budget_admin'))
  return users.filter((user) => user.active).map((user) => user.id)
}
