import { getMembershipId } from '@domain/conversation';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getMembershipRef(
  firestore: Firestore,
  conversationId: string,
  userId: string,
): DocumentReference {
  return firestore.doc(`memberships/${getMembershipId(conversationId, userId)}`);
}
