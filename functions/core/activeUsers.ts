import type { Role, User } from '@/utils/model/people'
import type { Reader } from './reader'

/** For one role, supplier or department. Whoever is beyond it still has the workbench's badge. */
const MAX_USERS = 200

function activeUsers(
  read: Reader,
  field: keyof User,
  operator: '==' | 'array-contains',
  value: string,
): Promise<User[]> {
  return read.query<User>('users', (users) =>
    users.where(field, operator, value).where('active', '==', true).limit(MAX_USERS),
  )
}

export function activeHoldersOf(read: Reader, role: Role): Promise<User[]> {
  return activeUsers(read, 'roles', 'array-contains', role)
}

export function activeStaffOf(read: Reader, supplierId: string): Promise<User[]> {
  return activeUsers(read, 'supplierId', '==', supplierId)
}

export function activeApproversOf(read: Reader, departmentId: string): Promise<User[]> {
  return activeUsers(read, 'approvesFor', 'array-contains', departmentId)
}
