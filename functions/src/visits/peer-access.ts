import { AppError } from '@domain/errors';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { assertAccountActive, parseAccount } from '../shared/accounts';

interface PeerAccessRequest {
  userId: string;
  peerId: string;
  /** A user may cancel or decline a visit with a peer whom they blocked or who is suspended. */
  isEndingVisit: boolean;
}

/** Locks both accounts, so that no visit is written after the deletion of either has begun. */
export async function assertPeerAccess(
  firestore: Firestore,
  transaction: Transaction,
  { userId, peerId, isEndingVisit }: PeerAccessRequest,
): Promise<void> {
  const [user, peer, ownBlock, peerBlock] = await Promise.all([
    transaction.get(firestore.doc(`users/${userId}`)),
    transaction.get(firestore.doc(`users/${peerId}`)),
    transaction.get(firestore.doc(`users/${userId}/blockedUsers/${peerId}`)),
    transaction.get(firestore.doc(`users/${peerId}/blockedUsers/${userId}`)),
  ]);
  assertAccountActive(parseAccount(user));

  const isPeerAvailable = parseAccount(peer)?.status === 'active' && !ownBlock.exists;
  if (peerBlock.exists || !(isPeerAvailable || isEndingVisit)) {
    throw new AppError('recipient-unavailable', `peerId ${peerId} cannot receive a visit change`);
  }
}
