import { computed, type Ref } from 'vue'
import { organisationCallables } from '@/utils/callables/organisation'
import type { Role, User } from '@/utils/model/people'
import { actsAs, rolesBarredFor } from '@/utils/people/roles'
import type { Action } from '../data/useAction'
import { useForm, type Form } from '../data/useForm'
import { useSession } from '../session/useSession'
import { useDirectoryAction } from './useDirectoryAction'

interface PersonValues extends Pick<User, 'name' | 'email' | 'departmentId' | 'supplierId' | 'roles' | 'approvesFor'> {
  isSupplier: boolean
  /** At most one. */
  successorId: Pick<User, 'id' | 'name'>[]
}

export interface PersonForm {
  form: Form<PersonValues, unknown>
  save: Action<'savePerson'>
  barredRoles: Readonly<Ref<readonly Role[]>>
  /** The buyer role is being taken away. */
  handsOver: Readonly<Ref<boolean>>
}

/** `person` is as they were when the form opened, or null to invite someone. */
export function usePersonForm(person: User | null, firstRole: Role): PersonForm {
  const session = useSession()
  const {
    name = '',
    email = '',
    departmentId = null,
    supplierId = null,
    roles = [firstRole],
    approvesFor = [],
  } = person ?? {}
  const isSupplier = roles.includes('supplier')
  const form = useForm(
    organisationCallables.savePerson.input,
    (): PersonValues => ({
      name,
      email,
      departmentId,
      supplierId,
      approvesFor,
      isSupplier,
      roles: isSupplier ? [] : roles,
      successorId: [],
    }),
    {
      toInput: ({ isSupplier, successorId, ...values }) => ({
        ...values,
        userId: person?.id ?? null,
        version: person?.version ?? null,
        roles: isSupplier ? ['supplier'] : values.roles,
        successorId: successorId[0]?.id ?? null,
      }),
    },
  )

  return {
    form,
    save: useDirectoryAction('savePerson'),
    barredRoles: computed(() =>
      person ? rolesBarredFor(session.user, email).filter((role) => !roles.includes(role)) : [],
    ),
    handsOver: computed(() => person !== null && actsAs(person, 'buyer') && !form.values.roles.includes('buyer')),
  }
}
