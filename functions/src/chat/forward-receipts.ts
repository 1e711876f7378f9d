import { type Membership, membershipSchema } from '@domain/conversation';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { retryOnConflict } from '../shared/retry-on-conflict';
import { toTimestamp } from '../shared/timestamp';
import { getMembershipRef } from './membership-ref';
import { refreshSummary } from './refresh-summary';

/** Copies a member's watermarks to the peer's membership. They never move backwards. */
export async function forwardReceipts(
  firestore: Firestore,
  before: Membership,
  after: Membership,
): Promise<void> {
  const { conversationId, lastDeliveredAt, lastReadAt } = after;
  if (lastDeliveredAt === before.lastDeliveredAt && lastReadAt === before.lastReadAt) return;

  const peerMembershipRef = getMembershipRef(firestore, conversationId, after.peer.userId);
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

  if (lastReadAt !== before.lastReadAt) await refreshSummary(firestore, conversationId);
}
