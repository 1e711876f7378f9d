import { TOMBSTONE } from '@domain/message-change';
import { pick } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

/**
 * Deletes a message for everyone. Triggers then clear its snippet, its unread count and its
 * attachment. Safe to repeat, and does nothing if the message does not exist.
 */
export async function replaceWithTombstone(firestore: Firestore, messageId: string): Promise<void> {
  const messageRef = firestore.collection('messages').doc(messageId);
  const message = (await messageRef.get()).data();
  if (message === undefined || message.kind === TOMBSTONE.kind) return;
  await messageRef.set({
    ...pick(message, ['conversationId', 'senderId', 'memberIds', 'createdAt']),
    ...TOMBSTONE,
    updatedAt: FieldValue.serverTimestamp(),
  });
}
