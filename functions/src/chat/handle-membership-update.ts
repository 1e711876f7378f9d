import { type Membership, membershipSchema } from '@domain/conversation';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { retryOnConflict } from '../shared/retry-on-conflict';
import { toTimestamp } from '../shared/timestamp';
import { getMembershipRef } from './membership-ref';
import { refreshSummary } from './refresh-summary';

/** Forwards receipts to the peer and recounts unread messages, if a watermark has changed. */
export async function handleMembershipUpdate(
  firestore: Firestore,
  before: Membership,
  after: Membership,
): Promise<void> {
  const hasChanged = (field: keyof Membership): boolean => after[field] !== before[field];
  if (hasChanged('lastDeliveredAt') || hasChanged('lastReadAt')) {
    await copyReceiptsToPeer(firestore, after);
  }
  if (hasChanged('lastReadAt') || hasChanged('clearedAt')) {
    await refreshSummary(firestore, after.conversationId);
  }
}

/** The peer's copies never move backwards. */
async function copyReceiptsToPeer(
  firestore: Firestore,
  { conversationId, peer, lastDeliveredAt, lastReadAt }: Membership,
): Promise<void> {
  const peerMembershipRef = getMembershipRef(firestore, conversationId, peer.userId);
  await retryOnConflict(async () => {
    const snapshot = await peerMembershipRef.get();
    const { peerLastDeliveredAt, peerLastReadAt } = membershipSchema.parse(snapshot.data());
    if (peerLastDeliveredAt >= lastDeliveredAt && peerLastReadAt >= lastReadAt) return;

    await peerMembershipRef.update(
      {
        peerLastDeliveredAt: toTimestamp(Math.max(peerLastDeliveredAt, lastDeliveredAt)),
        peerLastReadAt: toTimestamp(Math.max(peerLastReadAt, lastReadAt)),
        updatedAt: FieldValue.serverTimestamp(),
      },
      { lastUpdateTime: snapshot.updateTime },
    );
  });
}
