import type { Firestore, Query } from 'firebase-admin/firestore';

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

export function queryBlocksAgainst(firestore: Firestore, blockedUserId: string): Query {
  return firestore.collectionGroup('blockedUsers').where('blockedUserId', '==', blockedUserId);
}

/** Returns the ids of the users whom `userId` has blocked, and of those who have blocked `userId`. */
export async function listBlockPeerIds(firestore: Firestore, userId: string): Promise<Set<string>> {
  const [ownBlocks, peerBlocks] = await Promise.all([
    firestore.collection(`users/${userId}/blockedUsers`).select().get(),
    queryBlocksAgainst(firestore, userId).select().get(),
  ]);
  return new Set([
    ...ownBlocks.docs.map(({ id }) => id),
    ...peerBlocks.docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []),
  ]);
}
