import { AppError } from '@domain/errors';
import { batch, type Observable, observable } from '@legendapp/state';

import type { ChatClient } from '@/lib/chat/chat-client';
import type { Conversation } from '@/lib/chat/conversation.repository';
import {
  type ConversationTarget,
  createProvisionalMembership,
} from '@/lib/chat/provisional-membership';
import type { SessionScope } from '@/lib/session/session-scope';
import { createWorker } from '@/lib/tasks/worker';

import type { BlocksStore } from '../safety/blocks.store';
import { createRecordCache } from '../shared/record-cache';

const CHATS_PAGE_SIZE = 30;

export interface ChatsState {
  /** While this is false, an empty `conversationIds` does not mean that the user has no chats. */
  hasSynced: boolean;
  conversationIds: string[];
  unreadConversationCount: number;
}

export interface ChatsStore {
  state$: Observable<ChatsState>;
  getConversation: (conversationId: string) => Conversation | undefined;
  loadMore: () => void;
  countUnsentMessages: () => Promise<number>;
  /** Resolves to the conversation id without waiting for the network. */
  openConversation: (target: ConversationTarget) => Promise<string>;
}

/** Holds the most recent conversations of SQLite, except those with blocked users. */
export function createChatsStore(
  { userId, tasks }: SessionScope,
  client: ChatClient,
  blocks: BlocksStore,
): ChatsStore {
  const { conversations } = client;
  const state$ = observable<ChatsState>({
    hasSynced: false,
    conversationIds: [],
    unreadConversationCount: 0,
  });
  const cache = createRecordCache(
    conversations.getConversations,
    ({ membership }) => membership.conversationId,
  );
  let windowSize = CHATS_PAGE_SIZE;
  let hasSynced = false;

  const scheduleRefresh = createWorker(tasks, async () => {
    const hadSyncedBeforeQuery = hasSynced;
    const blockedUserIds = blocks.listBlockedUserIds();
    const conversationIds = await conversations.listRecentIds(windowSize, blockedUserIds);
    const unreadConversationCount = await conversations.countUnreadConversations(blockedUserIds);
    const publishRecords = await cache.loadRecords(conversationIds);
    batch(() => {
      publishRecords();
      state$.assign({
        hasSynced: hadSyncedBeforeQuery,
        conversationIds,
        unreadConversationCount,
      });
    });
  });

  function loadMore(): void {
    if (state$.conversationIds.peek().length < windowSize) return;
    windowSize += CHATS_PAGE_SIZE;
    scheduleRefresh();
  }

  async function openConversation(target: ConversationTarget): Promise<string> {
    if (target.peer.userId === userId) {
      throw new AppError('message-to-self', "peer.userId is the signed-in user's id");
    }
    const membership = createProvisionalMembership(userId, target);
    await conversations.insertMembership(membership);
    // Creating it now makes the first send faster. If this fails, the outbox repeats the call.
    client.ensureConversation(membership.conversationId).catch(() => undefined);
    return membership.conversationId;
  }

  tasks.onDispose(
    client.subscribe(({ conversationIds }) => {
      cache.invalidateRecords(conversationIds);
      scheduleRefresh();
    }),
  );
  tasks.onDispose(blocks.subscribe(scheduleRefresh));
  tasks.run(async () => {
    await client.initialSync;
    hasSynced = true;
    scheduleRefresh();
  });
  scheduleRefresh();

  return {
    state$,
    getConversation: cache.getRecord,
    loadMore,
    countUnsentMessages: conversations.countUnsentMessages,
    openConversation,
  };
}
