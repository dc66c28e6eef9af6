import { refuse } from '../callables/refusal'
import type { Supplier } from '../model/catalog'
import type { ApprovalSettings, Department, User } from '../model/people'
import type { PlanContext } from '../plans/plan'

export interface DirectoryFacts {
  /** Those concerned, with every administrator, everyone who delegates or hands over, and the fallback approver. */
  users: readonly User[]
  /** All of them. */
  departments: readonly Department[]
  suppliers: readonly Supplier[]
}

export interface DirectoryState {
  users: Map<string, User>
  departments: Map<string, Department>
  approval: ApprovalSettings
}

const byId = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]))

/** A working copy of the organisation. Planners edit it, and `directoryWrites` stores and audits the difference. */
export class Directory implements DirectoryState {
  readonly before: DirectoryState
  readonly users: Map<string, User>
  readonly departments: Map<string, Department>
  readonly suppliers: Map<string, Supplier>
  /** For each profile made by a first sign-in, the invitation's id. */
  readonly claimedFrom = new Map<string, string>()
  approval: ApprovalSettings

  constructor(
    readonly context: PlanContext,
    { users, departments, suppliers }: DirectoryFacts,
  ) {
    this.users = byId(users)
    this.departments = byId(departments)
    this.suppliers = byId(suppliers)
    this.approval = context.enterprise.approval
    this.before = { users: byId(users), departments: byId(departments), approval: this.approval }
  }

  user(id: string): User {
    return this.users.get(id) ?? refuse('not_found')
  }

  department(id: string): Department {
    return this.departments.get(id) ?? refuse('not_found')
  }

  amendUser(id: string, change: Partial<User>): void {
    this.users.set(id, { ...this.user(id), ...change })
  }

  /** The one way in which approvers change, so that a department's list and its mirror on the profile agree. */
  setApprover(departmentId: string, userId: string, approves: boolean): void {
    const toggled = (ids: string[], id: string): string[] => {
      if (ids.includes(id) === approves) return ids
      return approves ? [...ids, id] : ids.filter((other) => other !== id)
    }
    const department = this.department(departmentId)
    this.departments.set(departmentId, { ...department, approverUserIds: toggled(department.approverUserIds, userId) })
    this.amendUser(userId, { approvesFor: toggled(this.user(userId).approvesFor, departmentId) })
  }
}
