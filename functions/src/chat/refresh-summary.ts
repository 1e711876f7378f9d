import { type Membership, membershipSchema } from '@domain/conversation';
import { type ServerMessage, serverMessageSchema } from '@domain/message';
import { createSnippet } from '@domain/message-content';
import { timestampSchema } from '@domain/schemas';
import { type EpochMicros, toEpochMicros } from '@domain/time';
import { UNREAD_EXEMPT_FIELD } from '@domain/unread';
import { FieldValue, type Firestore, type Timestamp } from 'firebase-admin/firestore';

import { retryOnConflict } from '../shared/retry-on-conflict';
import { toTimestamp } from '../shared/timestamp';
import { getMembershipRef } from './membership-ref';

export interface ConversationSummary {
  conversationId: string;
  /** The time of the database snapshot from which the summary was computed. */
  readTime: Timestamp;
  lastMessage: ServerMessage;
  members: { membership: Membership; unreadCount: number }[];
}

/** Recomputes the last message and the unread counts. Safe to repeat and to run out of order. */
export async function refreshSummary(firestore: Firestore, conversationId: string): Promise<void> {
  const summary = await computeSummary(firestore, conversationId);
  if (summary) await storeSummary(firestore, summary);
}

/** Uses a read-only transaction, because a query in a read-write one blocks concurrent sends. */
export function computeSummary(
  firestore: Firestore,
  conversationId: string,
): Promise<ConversationSummary | null> {
  const messages = firestore.collection('messages').where('conversationId', '==', conversationId);
  const memberships = firestore
    .collection('memberships')
    .where('conversationId', '==', conversationId);

  return firestore.runTransaction(
    async (transaction) => {
      const newestMessages = await transaction.get(messages.orderBy('createdAt', 'desc').limit(1));
      const [newestMessage] = newestMessages.docs;
      if (!newestMessage) return null;

      const members = await Promise.all(
        (await transaction.get(memberships)).docs.map(async (document) => {
          const membership = membershipSchema.parse(document.data());
          const newMessages = messages
            .where('senderId', '==', membership.peer.userId)
            .where('createdAt', '>', toTimestamp(getUnreadSince(membership)));
          // Firestore cannot match documents that lack a field, so the exempt ones are subtracted.
          const [totalSnapshot, exemptSnapshot] = await Promise.all([
            transaction.get(newMessages.count()),
            transaction.get(newMessages.where(UNREAD_EXEMPT_FIELD, '==', true).count()),
          ]);
          return {
            membership,
            unreadCount: totalSnapshot.data().count - exemptSnapshot.data().count,
          };
        }),
      );
      return {
        conversationId,
        readTime: newestMessages.readTime,
        lastMessage: serverMessageSchema.parse({ ...newestMessage.data(), id: newestMessage.id }),
        members,
      };
    },
    { readOnly: true },
  );
}

/** Writes `summary` unless one from a later snapshot is already stored. */
export async function storeSummary(
  firestore: Firestore,
  { conversationId, readTime, lastMessage, members }: ConversationSummary,
): Promise<void> {
  const conversationRef = firestore.doc(`conversations/${conversationId}`);
  const createdAt = toTimestamp(lastMessage.createdAt);
  const snippet = createSnippet(lastMessage.content);

  await retryOnConflict(async () => {
    const conversation = await conversationRef.get();
    if (!conversation.exists) return;
    if (timestampSchema.parse(conversation.get('computedAt')) >= toEpochMicros(readTime)) return;

    const batch = firestore.batch();
    batch.update(
      conversationRef,
      { lastMessageAt: createdAt, lastSnippet: snippet, computedAt: readTime },
      { lastUpdateTime: conversation.updateTime },
    );
    for (const { membership, unreadCount } of members) {
      const isCleared = lastMessage.createdAt <= membership.clearedAt;
      batch.update(getMembershipRef(firestore, conversationId, membership.userId), {
        lastMessage: isCleared ? null : { senderId: lastMessage.senderId, createdAt, snippet },
        unreadCount,
        unreadSince: toTimestamp(getUnreadSince(membership)),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
  });
}

function getUnreadSince({ lastReadAt, clearedAt }: Membership): EpochMicros {
  return Math.max(lastReadAt, clearedAt);
}
