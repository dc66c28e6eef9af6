import { refuse } from '../../callables/refusal'
import type { User } from '../../model/people'
import { chatLinkOf, type AgentDuty, type AgentOrderAccess, type ChatSession } from '../../model/support'
import { noticeWrite } from '../../plans/notices'
import { merge, remove, set, type PlanContext, type Write } from '../../plans/plan'
import { say } from '../answers/answer'
import { DUTY_MS } from '../limits'
import { agentsOnDuty } from './duty'
import { previewOf, Transcript, WITHOUT_AGENT } from './transcript'

/** Replies within one such spell share a notice, so that a live chat does not fill the inbox. */
const NOTICE_SPELL_MS = 10 * 60_000

export function dutyWrite({ actor, enterprise: { id }, now }: PlanContext, onDuty: boolean): Write {
  return merge('agentDuty', id, { id, enterpriseId: id, until: { [actor.id]: onDuty ? now + DUTY_MS : 0 } })
}

/** Agents may read an order for as long as some chat about it is with them. */
function accessWrites(session: ChatSession, access: AgentOrderAccess | null, granted: boolean): Write[] {
  const { id, enterpriseId, focusOrderId } = session
  if (!focusOrderId) return []
  const sessionIds = [...(access?.sessionIds ?? []).filter((other) => other !== id), ...(granted ? [id] : [])]
  if (sessionIds.length === 0) return [remove('agentOrderAccess', focusOrderId)]
  return [set<AgentOrderAccess>('agentOrderAccess', { id: focusOrderId, enterpriseId, sessionIds })]
}

export function planHandOver(
  context: PlanContext,
  session: ChatSession,
  access: AgentOrderAccess | null,
  agents: readonly User[],
): Write[] {
  if (session.mode === 'agent') return []
  const { now, enterprise } = context
  const transcript = new Transcript(session, context)
  transcript.change({ mode: 'agent', queuedAt: now, unansweredSince: now, misses: 0 })
  transcript.addEvent(say('queued'))
  const notice = {
    id: `queued-${session.userId}-${Math.floor(now / NOTICE_SPELL_MS)}`,
    enterpriseId: enterprise.id,
    title: say('waitingNotice', { name: session.userName }),
    body: say('waitingNoticeBody'),
    link: '/desk',
    at: now,
  }
  const notices = agents.filter(({ id }) => id !== session.userId).map(({ id }) => noticeWrite(id, notice))
  return [...transcript.writes, ...accessWrites(session, access, true), ...notices]
}

function requireWithAgents(session: ChatSession): void {
  if (session.mode !== 'agent') refuse('chat_ended')
}

function requireHolder(session: ChatSession, agent: User): void {
  requireWithAgents(session)
  if (!session.agentId) refuse('chat_not_claimed')
  if (session.agentId !== agent.id) refuse('chat_taken', { params: { name: session.agentName ?? '' } })
}

/** A chat whose agent has gone off duty can be taken over, so that nobody is left talking to an empty desk. */
export function planClaim(context: PlanContext, session: ChatSession, duty: AgentDuty | null): Write[] {
  const { actor, now } = context
  requireWithAgents(session)
  if (session.agentId === actor.id) return []
  if (session.agentId && agentsOnDuty(duty, now).includes(session.agentId)) requireHolder(session, actor)
  const transcript = new Transcript({ ...session, agentId: actor.id, agentName: actor.name }, context)
  transcript.addEvent(say('joined', { name: actor.name }))
  return [...transcript.writes, dutyWrite(context, true)]
}

export function planRelease(context: PlanContext, session: ChatSession): Write[] {
  requireHolder(session, context.actor)
  const unansweredSince = session.unansweredSince ?? context.now
  const transcript = new Transcript({ ...session, agentId: null, agentName: null, unansweredSince }, context)
  transcript.addEvent(say('requeued', { name: context.actor.name }))
  return transcript.writes
}

export function planAgentReply(context: PlanContext, session: ChatSession, text: string): Write[] {
  const { actor, now } = context
  requireHolder(session, actor)
  const transcript = new Transcript(session, context)
  transcript.addAgentReply(text)
  const notice = noticeWrite(session.userId, {
    id: `reply-${session.conversationId}-${Math.floor(now / NOTICE_SPELL_MS)}`,
    enterpriseId: session.enterpriseId,
    title: say('replyNotice', { name: actor.name }),
    body: { zh: previewOf(text), en: previewOf(text) },
    link: chatLinkOf(session.id),
    at: now,
  })
  return [...transcript.writes, notice]
}

export function planClose(
  context: PlanContext,
  session: ChatSession,
  access: AgentOrderAccess | null,
  by: 'agent' | 'user',
): Write[] {
  if (by === 'agent') requireHolder(session, context.actor)
  else if (session.mode !== 'agent') return []
  const transcript = new Transcript({ ...session, ...WITHOUT_AGENT, status: 'closed' }, context)
  transcript.addEvent(by === 'agent' ? say('closedByAgent', { name: context.actor.name }) : say('closedByUser'))
  return [...transcript.writes, ...accessWrites(session, access, false)]
}
