import { applyVisitChange, listAllowedActions } from '@domain/visit-state';
import { FieldValue } from 'firebase-admin/firestore';

import type { BackendContext } from '../shared/context';
import { parseVisit, writeVisitVersion } from './visit-record';

const REMOVED_ADDRESS = { address: null, point: null };

/** Removes the address from each visit of `userId`, and cancels those that have not started. */
export async function closeUserVisits(
  { firestore, getNowMs }: BackendContext,
  userId: string,
): Promise<void> {
  const visits = firestore.collection('visits').where('memberIds', 'array-contains', userId);
  for (const { ref } of (await visits.select().get()).docs) {
    await firestore.runTransaction(async (transaction) => {
      const visit = parseVisit(await transaction.get(ref));
      if (visit === null || visit.address === null) return;

      if (listAllowedActions(visit, userId, getNowMs()).includes('cancel')) {
        const cancelledVisit = applyVisitChange(visit, { action: 'cancel' }, userId);
        writeVisitVersion(firestore, transaction, { ...cancelledVisit, ...REMOVED_ADDRESS });
      } else {
        transaction.update(ref, { ...REMOVED_ADDRESS, updatedAt: FieldValue.serverTimestamp() });
      }
    });
  }
}
