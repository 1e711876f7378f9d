import { type Account, type AccountChanges, accountSchema } from '@domain/user';
import { doc, type Firestore, onSnapshot } from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import { commitWrites } from '../backend/firestore.api';
import type { Observer } from '../backend/listener';

export interface AccountApi {
  /** Emits null if the server has no document for `userId`. */
  subscribeToAccount: (userId: string, observer: Observer<Account | null>) => Unsubscribe;
  updateAccount: (userId: string, changes: AccountChanges) => Promise<void>;
}

export function createAccountApi(firestore: Firestore): AccountApi {
  return {
    subscribeToAccount: (userId, observer) =>
      onSnapshot(
        doc(firestore, 'users', userId),
        { includeMetadataChanges: true },
        (snapshot) => {
          // While offline, the empty cache reports that the document does not exist.
          if (snapshot.metadata.fromCache) return;
          const result = accountSchema.nullable().safeParse(snapshot.data() ?? null);
          if (result.success) observer.next(result.data);
          else observer.error(result.error);
        },
        observer.error,
      ),
    updateAccount: (userId, changes) =>
      commitWrites(firestore, (writes) => writes.update(doc(firestore, 'users', userId), changes)),
  };
}
