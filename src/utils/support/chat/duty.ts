import type { AgentDuty } from '../../model/support'
import type { Instant } from '../../time/calendar'

export function agentsOnDuty(duty: AgentDuty | null, now: Instant): string[] {
  return Object.entries(duty?.until ?? {})
    .filter(([, until]) => until > now)
    .map(([agentId]) => agentId)
}
