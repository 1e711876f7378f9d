import type { BlockedUser } from '@domain/safety';
import { sortBy } from 'es-toolkit/array';

import { startListener } from '@/lib/backend/listener';
import type { SessionScope } from '@/lib/session/session-scope';
import type { Unsubscribe } from '@/platform/subscription';

import { createFirstSync, type FirstSync } from '../shared/first-sync';
import { createPersistedObservable } from '../shared/persisted-observable';

/** The users that the signed-in user has blocked. The getters are observable and work offline. */
export interface BlocksStore extends FirstSync {
  /** Sorted by name. Null until this device has received the list for the first time. */
  listBlockedUsers: () => BlockedUser[] | null;
  listBlockedUserIds: () => string[];
  isBlocked: (userId: string) => boolean;
  /** Resolves when the server enforces the block, so it rejects while offline. */
  blockUser: (user: BlockedUser) => Promise<void>;
  unblockUser: (userId: string) => Promise<void>;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createBlocksStore(scope: SessionScope): BlocksStore {
  const { userId: ownerId, backend, userStorage, tasks } = scope;
  const blockedUsers$ = createPersistedObservable<BlockedUser[] | null>(
    userStorage,
    'blockedUsers',
    null,
  );
  const listBlockedUserIds = (): string[] => blockedUsers$.get()?.map(({ id }) => id) ?? [];
  const listOtherUsers = (userId: string): BlockedUser[] =>
    blockedUsers$.peek()?.filter(({ id }) => id !== userId) ?? [];

  function storeBlockedUsers(users: BlockedUser[]): void {
    blockedUsers$.set(sortBy(users, [({ displayName }) => displayName.toLowerCase()]));
  }

  startListener<BlockedUser[]>(tasks, {
    createSubscriber: () => (observer) => backend.blocks.subscribeToBlocks(ownerId, observer),
    handleValue: storeBlockedUsers,
  });

  return {
    ...createFirstSync(scope, 'blockedUsers', () => blockedUsers$.get() !== null),
    listBlockedUsers: () => blockedUsers$.get(),
    listBlockedUserIds,
    isBlocked: (userId) => listBlockedUserIds().includes(userId),
    async blockUser(user) {
      await backend.blocks.createBlock(ownerId, user);
      storeBlockedUsers([...listOtherUsers(user.id), user]);
    },
    async unblockUser(userId) {
      await backend.blocks.deleteBlock(ownerId, userId);
      storeBlockedUsers(listOtherUsers(userId));
    },
    subscribe: (listener) => blockedUsers$.onChange(listener),
  };
}
