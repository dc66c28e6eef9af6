import type { Department } from '../model/people'

/** A department and then each parent. It stops where a chain comes round again. */
export function chainOf(departments: ReadonlyMap<string, Department>, id: string | null): Department[] {
  const chain = new Set<Department>()
  let next = departments.get(id ?? '')
  while (next && !chain.has(next)) {
    chain.add(next)
    next = departments.get(next.parentId ?? '')
  }
  return [...chain]
}

export type RankedDepartment = Department & { depth: number }

/** Each department followed by those under it, siblings in the order given. */
export function inTreeOrder(departments: readonly Department[]): RankedDepartment[] {
  const children = new Map<string | null, Department[]>()
  for (const department of departments)
    children.set(department.parentId, [...(children.get(department.parentId) ?? []), department])
  const under = (parentId: string | null, depth: number): RankedDepartment[] =>
    (children.get(parentId) ?? []).flatMap((department) => [
      { ...department, depth },
      ...under(department.id, depth + 1),
    ])
  return under(null, 0)
}
