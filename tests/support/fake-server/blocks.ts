import type { BlockedUser } from '@domain/safety';

import type { BlocksApi } from '@/lib/safety/blocks.api';

import { createCollection } from './collection';
import type { FakeConnection } from './connection';

/** The blocked users of each account. */
export function createFakeBlocksService() {
  const blockLists = createCollection<BlockedUser[]>();
  const listBlocks = (userId: string) => blockLists.getDocument(userId) ?? [];
  const listOtherBlocks = (userId: string, blockedUserId: string) =>
    listBlocks(userId).filter(({ id }) => id !== blockedUserId);

  function createBlock(userId: string, blockedUser: BlockedUser) {
    blockLists.setDocument(userId, [...listOtherBlocks(userId, blockedUser.id), blockedUser]);
  }

  function deleteBlock(userId: string, blockedUserId: string) {
    blockLists.setDocument(userId, listOtherBlocks(userId, blockedUserId));
  }

  function createApi({ sendRequest, openListener }: FakeConnection): BlocksApi {
    return {
      subscribeToBlocks: (userId, observer) =>
        openListener(observer.next, (emitValue) => {
          emitValue(listBlocks(userId));
          return blockLists.subscribe((id) => id === userId && emitValue(listBlocks(userId)));
        }),
      createBlock: (userId, blockedUser) =>
        sendRequest('createBlock', blockedUser, () => createBlock(userId, blockedUser)),
      deleteBlock: (userId, blockedUserId) =>
        sendRequest('deleteBlock', blockedUserId, () => deleteBlock(userId, blockedUserId)),
    };
  }

  return { listBlocks, createBlock, deleteBlock, createApi };
}
