import { z } from 'zod';

import { conversationIdSchema, type PeerWatermarks } from './conversation';
import { type RawContent, rawContentSchema } from './message-content';
import { timestampSchema, userIdSchema } from './schemas';
import type { EpochMicros } from './time';

/** Parses `messages/{id}` and groups the fields that depend on `kind` under `content`. */
export const serverMessageSchema = rawContentSchema
  .extend({
    id: z.string(),
    conversationId: conversationIdSchema,
    senderId: userIdSchema,
    memberIds: z.tuple([userIdSchema, userIdSchema]),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .transform(({ id, conversationId, senderId, memberIds, createdAt, updatedAt, ...content }) => ({
    id,
    conversationId,
    senderId,
    memberIds,
    createdAt,
    updatedAt,
    content,
  }));
export type ServerMessage = z.infer<typeof serverMessageSchema>;

/** `users/{userId}/hiddenMessages/{messageId}`: a message that the user deleted for themselves. */
export const hiddenMessageSchema = z.object({
  id: z.string(),
  conversationId: conversationIdSchema,
  /** The message's own time, which identifies it in a membership's `lastMessage`. */
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type ServerHiddenMessage = z.infer<typeof hiddenMessageSchema>;
export type HiddenMessage = Omit<ServerHiddenMessage, 'updatedAt'>;

export type SendState = 'sending' | 'sent' | 'failed';
export type MessageStatus = SendState | 'delivered' | 'read';

/** A message on the device. */
export interface Message {
  id: string;
  conversationId: string;
  senderId: string;
  content: RawContent;
  sendState: SendState;
  /** Server time. Null until the server's copy has synced. */
  createdAt: EpochMicros | null;
  /** `createdAt`, or the device time of queueing before that. It never affects order. */
  displayedAt: EpochMicros;
  /** Device time. Set if this device sent the message. */
  queuedAt?: EpochMicros | null;
  /** An edit or a deletion that the server has not accepted. `content` includes a pending one. */
  localChange?: { status: 'pending' | 'rejected'; content: RawContent } | null;
}

/** The sort key of a synced message. */
export interface MessageKey {
  createdAt: EpochMicros;
  id: string;
}

export function deriveMessageStatus(
  { sendState, createdAt }: Pick<Message, 'sendState' | 'createdAt'>,
  { peerLastDeliveredAt, peerLastReadAt }: PeerWatermarks,
): MessageStatus {
  if (createdAt === null) return sendState;
  if (createdAt <= peerLastReadAt) return 'read';
  return createdAt <= peerLastDeliveredAt ? 'delivered' : 'sent';
}
