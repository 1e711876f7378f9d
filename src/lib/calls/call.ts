import type { EndReason } from '@domain/call';
import { getConversationId, type Membership } from '@domain/conversation';
import type { ErrorCode } from '@domain/errors';

import {
  type ConversationTarget,
  createProvisionalMembership,
} from '../chat/provisional-membership';

export type CallRole = 'caller' | 'callee';

/** An outgoing call is "calling" until the server has it, and then "ringing". */
export type CallPhase =
  'calling' | 'ringing' | 'incoming' | 'connecting' | 'active' | 'reconnecting' | 'ended';

/** A Membership is a target too. Its `providerId` keeps a provider's call in the enquiry thread. */
export type CallTarget = ConversationTarget & Partial<Pick<Membership, 'providerId'>>;

export type CallEnding =
  { reason: EndReason | 'answered-elsewhere' } | { reason: 'failed'; errorCode: ErrorCode };

/** A call as this device shows it. */
export interface Call {
  id: string;
  role: CallRole;
  /** Identifies the peer and the thread. Its counts and watermarks are not maintained. */
  membership: Membership;
  phase: CallPhase;
  isMuted: boolean;
  isSpeakerOn: boolean;
  /** The device time at which audio first connected. */
  connectedAtMs: number | null;
  /** Set in the phase "ended". */
  ending: CallEnding | null;
  /** Set in the phase "ended" if audio connected. */
  durationSeconds: number | null;
}

export function createInitialCall(
  userId: string,
  { id, role, target }: { id: string; role: CallRole; target: CallTarget },
): Call {
  const membership = createProvisionalMembership(userId, target);
  const providerId = target.providerId ?? membership.providerId;
  const conversationId = getConversationId(userId, target.peer.userId, providerId);
  return {
    id,
    role,
    membership: { ...membership, providerId, conversationId },
    phase: role === 'caller' ? 'calling' : 'incoming',
    isMuted: false,
    isSpeakerOn: false,
    connectedAtMs: null,
    ending: null,
    durationSeconds: null,
  };
}
