import type { User } from '../model/people'
import { personKeywords } from './search'

export function newUser(fields: Pick<User, 'id' | 'enterpriseId' | 'name' | 'email'> & Partial<User>): User {
  return {
    authSubject: fields.id,
    departmentId: null,
    roles: [],
    locale: 'zh',
    active: true,
    supplierId: null,
    approvesFor: [],
    delegation: null,
    invited: false,
    invitedAt: null,
    handingOver: false,
    successorId: null,
    keywords: personKeywords(fields),
    version: 1,
    ...fields,
  }
}
