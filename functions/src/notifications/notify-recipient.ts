import { membershipSchema } from '@domain/conversation';
import type { ServerMessage } from '@domain/message';
import { TOMBSTONE } from '@domain/message-change';

import { getMembershipRef } from '../chat/membership-ref';
import { hasBlockBetween } from '../shared/blocks';
import type { BackendContext } from '../shared/context';
import { describeMessage, shouldNotify } from './message-text';
import { notifyUser } from './notify-user';

/** Notifies the recipient of a new message. Safe to repeat and to run late. */
export async function notifyRecipient(
  context: BackendContext,
  { id, conversationId, senderId, memberIds, createdAt, content }: ServerMessage,
): Promise<void> {
  const recipientId = memberIds.find((memberId) => memberId !== senderId);
  if (recipientId === undefined || !shouldNotify(content)) return;

  const [currentMessage, membership, isBlocked] = await Promise.all([
    context.firestore.doc(`messages/${id}`).get(),
    getMembershipRef(context.firestore, conversationId, recipientId).get(),
    hasBlockBetween(context.firestore, senderId, recipientId),
  ]);
  if (!membership.exists || isBlocked || currentMessage.get('kind') === TOMBSTONE.kind) return;
  const { peer, business, lastReadAt, clearedAt } = membershipSchema.parse(membership.data());
  if (peer.isDeleted || Math.max(lastReadAt, clearedAt) >= createdAt) return;

  await notifyUser(context, recipientId, {
    id,
    category: 'message',
    conversationId,
    route: `/conversation/${conversationId}`,
    createText: (language) => ({
      title: business?.name ?? peer.displayName,
      body: describeMessage(content, language),
    }),
  });
}
