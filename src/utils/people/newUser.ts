import type { User } from '../model/people'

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
    ...fields,
  }
}
