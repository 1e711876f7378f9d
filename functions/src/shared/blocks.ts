import type { Firestore } from 'firebase-admin/firestore';

/** Returns true if either user has blocked the other. */
export async function hasBlockBetween(
  firestore: Firestore,
  userId: string,
  peerId: string,
): Promise<boolean> {
  const blocks = await firestore.getAll(
    firestore.doc(`users/${userId}/blockedUsers/${peerId}`),
    firestore.doc(`users/${peerId}/blockedUsers/${userId}`),
  );
  return blocks.some((block) => block.exists);
}

/** Returns the ids of the users that `userId` has blocked. */
export async function listBlockedUserIds(
  firestore: Firestore,
  userId: string,
): Promise<Set<string>> {
  const blocks = await firestore.collection(`users/${userId}/blockedUsers`).select().get();
  return new Set(blocks.docs.map((block) => block.id));
}
