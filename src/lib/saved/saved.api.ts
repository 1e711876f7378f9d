import { chunk } from 'es-toolkit/array';
import { doc, type DocumentReference, type Firestore, serverTimestamp } from 'firebase/firestore';

import { commitWrites } from '../backend/firestore.api';

/** The rules read one document for each write, and Firestore guarantees 20 such reads to a batch. */
const MAX_WRITES_PER_BATCH = 20;

export interface SavedApi {
  addProvider: (userId: string, providerId: string) => Promise<void>;
  removeProviders: (userId: string, providerIds: string[]) => Promise<void>;
}

export function createSavedApi(firestore: Firestore): SavedApi {
  const getEntryRef = (userId: string, providerId: string): DocumentReference =>
    doc(firestore, 'users', userId, 'savedProviders', providerId);

  return {
    addProvider: (userId, providerId) =>
      commitWrites(firestore, (writes) =>
        writes.set(getEntryRef(userId, providerId), { createdAt: serverTimestamp() }),
      ),
    async removeProviders(userId, providerIds) {
      for (const batchIds of chunk(providerIds, MAX_WRITES_PER_BATCH)) {
        await commitWrites(firestore, (writes) =>
          batchIds.forEach((providerId) => writes.delete(getEntryRef(userId, providerId))),
        );
      }
    },
  };
}
