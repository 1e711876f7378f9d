import { type BlockedUser, blockedUserSchema } from '@domain/safety';
import {
  collection,
  type CollectionReference,
  doc,
  type Firestore,
  serverTimestamp,
} from 'firebase/firestore';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';
import type { Unsubscribe } from '@/platform/subscription';

import { commitWrites, subscribeToDocuments } from '../backend/firestore.api';
import type { Observer } from '../backend/listener';

export interface BlocksApi {
  /** Emits the complete list of the users that `userId` has blocked. */
  subscribeToBlocks: (userId: string, observer: Observer<BlockedUser[]>) => Unsubscribe;
  createBlock: (userId: string, blockedUser: BlockedUser) => Promise<void>;
  deleteBlock: (userId: string, blockedUserId: string) => Promise<void>;
}

export function createBlocksApi(firestore: Firestore, crashReporter: CrashReporter): BlocksApi {
  const getBlocksRef = (userId: string): CollectionReference =>
    collection(firestore, 'users', userId, 'blockedUsers');

  return {
    subscribeToBlocks: (userId, observer) =>
      subscribeToDocuments(getBlocksRef(userId), blockedUserSchema, crashReporter, observer),
    createBlock: (userId, { id, displayName }) =>
      commitWrites(firestore, (writes) =>
        writes.set(doc(getBlocksRef(userId), id), {
          // Account deletion finds blocks by this field, because a query cannot match the id alone.
          blockedUserId: id,
          displayName,
          createdAt: serverTimestamp(),
        }),
      ),
    deleteBlock: (userId, blockedUserId) =>
      commitWrites(firestore, (writes) => writes.delete(doc(getBlocksRef(userId), blockedUserId))),
  };
}
