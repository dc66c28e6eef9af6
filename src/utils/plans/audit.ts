import type { AuditChange, AuditEntry, AuditSubject, AuditValue } from '../model/records'
import { create, stampOf, type PlanContext, type Write } from './plan'

const MAX_KEYWORDS = 40

/** Latin words whole, and Chinese in overlapping pairs, since it has no spaces to split at. */
export function auditKeywords(text: string): string[] {
  const runs =
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/\p{sc=Han}+|(?:(?!\p{sc=Han})[\p{L}\p{N}])+/gu) ?? []
  const words = runs.flatMap((run) => {
    const characters = [...run]
    if (!/\p{sc=Han}/u.test(run) || characters.length < 3) return [run]
    return characters.slice(1).map((character, index) => characters[index] + character)
  })
  return [...new Set(words)].slice(0, MAX_KEYWORDS)
}

export interface AuditedChange {
  subject: AuditSubject
  targetId: string
  targetName: string
  /** Null when the target is new. */
  before: Record<string, AuditValue> | null
  after: Record<string, AuditValue>
  reason?: string
}

/** One audit entry that lists the fields which differ, or no write when none does. */
export function auditWrites(context: PlanContext, { before, after, reason = '', ...target }: AuditedChange): Write[] {
  const changes = Object.entries(after)
    .map(([field, value]): AuditChange => ({ field, before: before?.[field] ?? null, after: value }))
    .filter((change) => change.before !== change.after)
  if (changes.length === 0) return []
  const entry: AuditEntry = {
    id: context.newId(),
    enterpriseId: context.enterprise.id,
    ...stampOf(context),
    ...target,
    changes,
    reason,
    keywords: auditKeywords(`${context.actor.name} ${target.targetName}`),
  }
  return [create('auditTrail', entry)]
}
