import { doc, type DocumentReference, type Firestore, serverTimestamp } from 'firebase/firestore';

import { commitWrites } from '../backend/firestore.api';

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
    removeProviders: (userId, providerIds) =>
      commitWrites(firestore, (writes) =>
        providerIds.forEach((providerId) => writes.delete(getEntryRef(userId, providerId))),
      ),
  };
}
