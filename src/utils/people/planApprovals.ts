import type { CheckedInputOf } from '../callables'
import { refuse } from '../callables/refusal'
import { organisationNoticeText } from '../locales/organisationNotices'
import { inBothLanguages } from '../locales/translate'
import { hasRole, type ApprovalSettings, type User } from '../model/people'
import { noticeWrite } from '../plans/notices'
import type { Plan } from '../plans/plan'
import { daysBetween } from '../time/calendar'
import type { Directory } from './directory'
import { MAX_DELEGATION_DAYS } from './limits'
import { actsAs, requireAppointable } from './roles'

const hasFinanceStep = (settings: ApprovalSettings): boolean =>
  settings.financeStepAbove !== null || settings.financeStepOnOverspend

/** `directory` holds the budget administrators. */
export function saveApprovalSettings(directory: Directory, settings: ApprovalSettings): string {
  const { fallbackApproverId, remindAfterHours, escalateAfterHours } = settings
  if (fallbackApproverId && fallbackApproverId !== directory.approval.fallbackApproverId)
    requireAppointable(directory.context.actor, directory.user(fallbackApproverId), 'fallbackApproverId')
  if (remindAfterHours && escalateAfterHours && escalateAfterHours <= remindAfterHours)
    refuse('escalation_before_reminder', { field: 'escalateAfterHours', params: { hours: remindAfterHours } })

  const isStaffed = [...directory.users.values()].some((user) => actsAs(user, 'budget_admin'))
  if (hasFinanceStep(settings) && !hasFinanceStep(directory.approval) && !isStaffed)
    refuse('finance_step_unstaffed', { field: 'financeStepAbove' })

  directory.approval = settings
  return directory.context.enterprise.id
}

/** Approvers arrange their own absence, and an administrator anyone's. */
function principalOf(directory: Directory, userId: string): User {
  const { actor } = directory.context
  return userId === actor.id || hasRole(actor, 'org_admin') ? directory.user(userId) : refuse('not_allowed')
}

export function setDelegation(directory: Directory, input: CheckedInputOf<'setDelegation'>): Plan<string> {
  const { actor, enterprise, now, today } = directory.context
  const { userId, toUserId, from, to } = input
  const principal = principalOf(directory, userId)
  const delegate = directory.user(toUserId)
  if (!actsAs(principal, 'approver')) refuse('not_an_approver', { params: { name: principal.name } })
  if (toUserId === userId) refuse('delegate_is_self', { field: 'toUserId' })
  requireAppointable(actor, delegate, 'toUserId')
  if (delegate.invited) refuse('not_signed_in_yet', { field: 'toUserId', params: { name: delegate.name } })
  if (to < from || to < today || daysBetween(from, to) >= MAX_DELEGATION_DAYS)
    refuse('invalid_delegation_period', { field: 'to' })

  directory.amendUser(userId, { delegation: { toUserId, toName: delegate.name, from, to } })
  const notice = noticeWrite(toUserId, {
    id: `delegation_${userId}_${from}_${to}`,
    enterpriseId: enterprise.id,
    title: inBothLanguages(organisationNoticeText, 'delegated', { name: principal.name }),
    body: inBothLanguages(organisationNoticeText, 'delegatedBody', { from, to }),
    link: '/approvals',
    at: now,
  })
  return { writes: [notice], result: userId }
}

export function endDelegation(directory: Directory, userId: string): string {
  directory.amendUser(principalOf(directory, userId).id, { delegation: null })
  return userId
}

export function endPastDelegations(directory: Directory): void {
  for (const { id, delegation } of directory.users.values()) {
    if (delegation && delegation.to < directory.context.today) directory.amendUser(id, { delegation: null })
  }
}
