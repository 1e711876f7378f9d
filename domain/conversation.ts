import { z } from 'zod';

import type { ProviderSummary } from './directory';
import { coordinatesSchema } from './geo';
import { rawContentSchema } from './message-content';
import { timestampSchema, userIdSchema } from './schemas';
import { publicProfileSchema } from './user';

export function getMemberIds(userId: string, peerId: string): [string, string] {
  return userId < peerId ? [userId, peerId] : [peerId, userId];
}

/** `providerId` separates a business enquiry from a personal chat between the same two users. */
export function getConversationId(
  userId: string,
  peerId: string,
  providerId: string | null,
): string {
  const pairId = getMemberIds(userId, peerId).join('_');
  return providerId === null ? pairId : `${pairId}_${providerId}`;
}

export function getMembershipId(conversationId: string, userId: string): string {
  return `${conversationId}_${userId}`;
}

export const conversationIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,64}(_[A-Za-z0-9-]{1,64}){1,2}$/);

/** The listing fields that a thread shows. They stay after the listing is unpublished. */
export const businessProfileSchema = coordinatesSchema.extend({
  name: z.string(),
  categoryId: z.string(),
  photoPath: z.string().nullable(),
});
export type BusinessProfile = z.infer<typeof businessProfileSchema>;

export function toBusinessProfile(provider: ProviderSummary): BusinessProfile {
  const { name, categoryId, lat, lng, photoPaths } = provider;
  return { name, categoryId, lat, lng, photoPath: photoPaths[0] ?? null };
}

/** `memberships/{conversationId}_{userId}`: one member's view of a conversation. */
export const membershipSchema = z.object({
  conversationId: conversationIdSchema,
  userId: userIdSchema,
  providerId: userIdSchema.nullable(),
  peer: publicProfileSchema,
  /** Set only on the seeker's membership of an enquiry. */
  business: businessProfileSchema.nullable(),
  lastMessage: z
    .object({ senderId: userIdSchema, createdAt: timestampSchema, snippet: rawContentSchema })
    .nullable(),
  unreadCount: z.number().int(),
  /** The later of `lastReadAt` and `clearedAt` when `unreadCount` was computed. */
  unreadSince: timestampSchema,
  lastDeliveredAt: timestampSchema,
  lastReadAt: timestampSchema,
  peerLastDeliveredAt: timestampSchema,
  peerLastReadAt: timestampSchema,
  isMuted: z.boolean(),
  /** 0 if the conversation is not pinned. */
  pinnedAt: timestampSchema,
  /** The `createdAt` of the newest message that the member deleted with "Delete chat". */
  clearedAt: timestampSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

/** Returns true on the provider's side of a conversation about the provider's business. */
export function isReceivedEnquiry({ userId, providerId }: Membership): boolean {
  return providerId === userId;
}

/** A member's own receipts. Each is the `createdAt` of the newest peer message that it covers. */
export type Watermarks = Pick<Membership, 'lastDeliveredAt' | 'lastReadAt'>;
export type PeerWatermarks = Pick<Membership, 'peerLastDeliveredAt' | 'peerLastReadAt'>;

export type ChatSettings = Pick<Membership, 'isMuted' | 'pinnedAt'>;

export const CHAT_FILTERS = ['all', 'unread', 'providers', 'enquiries'] as const;
export type ChatFilter = (typeof CHAT_FILTERS)[number];

export const conversationCallables = {
  openConversation: {
    input: z.strictObject({
      peerId: userIdSchema,
      providerId: userIdSchema.nullable().default(null),
    }),
    output: z.object({ conversationId: conversationIdSchema }),
  },
};
