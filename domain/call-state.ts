import { type CallLog, type EndReason, RING_TIMEOUT_MS } from './call';
import type { CallContent } from './call-content';
import type { RawContent } from './message-content';
import { SECOND_MS, toDate } from './time';
import { UNREAD_EXEMPT_FIELD } from './unread';

interface EndEvent {
  type: 'end';
  userId: string;
  reason: EndReason;
  durationSeconds: number | null;
}

export type CallEvent = { type: 'answer' } | { type: 'ring-timeout' } | EndEvent;

export interface TerminalTransition {
  state: CallContent['outcome'];
  endReason: EndReason;
  durationSeconds: number | null;
}

export type CallTransition = { state: 'active'; endReason: null } | TerminalTransition;

export function getRingDeadlineMs({ startedAt }: CallLog): number {
  return toDate(startedAt).getTime() + RING_TIMEOUT_MS;
}

/** The state machine of a call. Returns null if `event` changes nothing. */
export function getCallTransition(
  call: CallLog,
  event: CallEvent,
  nowMs: number,
): CallTransition | null {
  if (call.state === 'active' && event.type === 'end') return endActiveCall(call, event, nowMs);
  if (call.state !== 'ringing') return null;

  // Audio connects in parallel with answerCall, so a call can have talk time before it is active.
  if (event.type === 'end' && event.durationSeconds !== null)
    return endActiveCall(call, event, nowMs);
  // The deadline holds even if its task is late.
  if (nowMs >= getRingDeadlineMs(call)) return endUnansweredCall('no-answer');
  if (event.type === 'answer') return { state: 'active', endReason: null };
  if (event.type === 'ring-timeout') return null;
  if (event.userId === call.callerId) return endUnansweredCall('cancelled');
  return endUnansweredCall(event.reason === 'hang-up' ? 'declined' : event.reason);
}

function endUnansweredCall(endReason: EndReason): TerminalTransition {
  const state = endReason === 'declined' ? 'declined' : 'missed';
  return { state, endReason, durationSeconds: null };
}

function endActiveCall(call: CallLog, event: EndEvent, nowMs: number): TerminalTransition | null {
  const { userId, reason, durationSeconds } = event;
  const isFromUnansweredDevice =
    userId === call.calleeId && ['declined', 'busy', 'no-answer'].includes(reason);
  if (isFromUnansweredDevice) return null;
  // The caller left before learning of the answer, so no audio connected.
  if (reason === 'cancelled' || reason === 'no-answer') return endUnansweredCall(reason);

  const elapsedMs = nowMs - toDate(call.answeredAt ?? call.startedAt).getTime();
  return {
    state: 'ended',
    endReason: reason === 'connection-lost' ? reason : 'hang-up',
    durationSeconds:
      durationSeconds === null ? null : Math.min(durationSeconds, Math.ceil(elapsedMs / SECOND_MS)),
  };
}

/** Clients can create only messages whose id is a UUID, so none can take this id first. */
export function getCallEntryId(callId: string): string {
  return `call-${callId}`;
}

export function createCallEntry(transition: TerminalTransition): CallContent & RawContent {
  return {
    kind: 'call',
    body: '',
    outcome: transition.state,
    durationSeconds: transition.durationSeconds,
    [UNREAD_EXEMPT_FIELD]: transition.state !== 'missed',
  };
}
