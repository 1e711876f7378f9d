import { z } from 'zod';

import { conversationIdSchema, membershipSchema } from './conversation';
import { emptyObjectSchema, timestampSchema, userIdSchema } from './schemas';
import { SECOND_MS } from './time';

export const RING_TIMEOUT_MS = 45 * SECOND_MS;
export const RECONNECT_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_SIGNALING_PAYLOAD_LENGTH = 16_000;
export const MAX_SIGNALING_SEQUENCE_NUMBER = 999;

const callIdSchema = z.uuid();

const callStateSchema = z.enum(['ringing', 'active', 'ended', 'missed', 'declined']);
export type CallState = z.infer<typeof callStateSchema>;
export const LIVE_CALL_STATES: CallState[] = ['ringing', 'active'];

const endReasonSchema = z.enum([
  'hang-up',
  'cancelled',
  'declined',
  'busy',
  'no-answer',
  'connection-lost',
]);
export type EndReason = z.infer<typeof endReasonSchema>;

/** `callLogs/{id}`. */
export const callLogSchema = z.object({
  id: callIdSchema,
  conversationId: conversationIdSchema,
  providerId: userIdSchema.nullable(),
  memberIds: z.tuple([userIdSchema, userIdSchema]),
  callerId: userIdSchema,
  calleeId: userIdSchema,
  /**
   * A copy from the callee's membership, because the call log can sync before the membership. It
   * is null after the call, so that a log holds no name or photo.
   */
  caller: membershipSchema.pick({ peer: true, business: true }).nullable(),
  state: callStateSchema,
  /** Null while the call is ringing or active. */
  endReason: endReasonSchema.nullable(),
  startedAt: timestampSchema,
  answeredAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
});
export type CallLog = z.infer<typeof callLogSchema>;

/** `callLogs/{id}/signalingMessages/{senderId}_{sequenceNumber}`. */
export const signalingMessageSchema = z.object({
  senderId: userIdSchema,
  /** Counts one sender's messages from 0. They are written in parallel and applied in order. */
  sequenceNumber: z.number().int(),
  type: z.enum(['offer', 'answer', 'candidate', 'restart-request']),
  /** The SDP of an offer or an answer, or the JSON of a candidate. */
  payload: z.string(),
});
export type SignalingMessage = z.infer<typeof signalingMessageSchema>;

const iceConfigurationSchema = z.object({
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
  iceTransportPolicy: z.enum(['all', 'relay']),
});
export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;

export const callCallables = {
  startCall: {
    input: z.strictObject({
      callId: callIdSchema,
      peerId: userIdSchema,
      providerId: userIdSchema.nullable().default(null),
    }),
    /** If the peer is already calling this user, `callId` is that call's, for the app to answer. */
    output: z.object({ callId: callIdSchema }),
  },
  answerCall: {
    /** `answerId` tells a repeated request from that of the user's other device. */
    input: z.strictObject({ callId: callIdSchema, answerId: z.uuid() }),
    /** `endReason` is set if the call ended, or another device answered, before this request. */
    output: z.object({ endReason: endReasonSchema.or(z.literal('answered-elsewhere')).nullable() }),
  },
  endCall: {
    input: z.strictObject({
      callId: callIdSchema,
      reason: endReasonSchema,
      /** The talk time that the device measured. The request may arrive long after the call. */
      durationSeconds: z.number().int().nonnegative().nullable().default(null),
      /** The `answerId` of this device's `answerCall`, if it sent one. */
      answerId: z.uuid().nullable().default(null),
    }),
    output: emptyObjectSchema,
  },
  getIceServers: { input: emptyObjectSchema, output: iceConfigurationSchema },
};
