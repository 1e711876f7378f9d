import { getConversationId, type Membership } from '@domain/conversation';

export type ConversationTarget = Pick<Membership, 'peer' | 'business'>;

/** Stands for a conversation until the server's membership syncs, so that it can start offline. */
export function createProvisionalMembership(
  userId: string,
  { peer, business }: ConversationTarget,
): Membership {
  const providerId = business ? peer.userId : null;
  return {
    conversationId: getConversationId(userId, peer.userId, providerId),
    userId,
    providerId,
    peer,
    business,
    lastMessage: null,
    unreadCount: 0,
    unreadSince: 0,
    lastDeliveredAt: 0,
    lastReadAt: 0,
    peerLastDeliveredAt: 0,
    peerLastReadAt: 0,
    isMuted: false,
    pinnedAt: 0,
    clearedAt: 0,
    createdAt: 0,
    updatedAt: 0,
  };
}

export function isProvisional(membership: Membership): boolean {
  return membership.updatedAt === 0;
}
