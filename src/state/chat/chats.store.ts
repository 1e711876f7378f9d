import type { ChatFilter } from '@domain/conversation';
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
  /** The filter that `conversationIds` match. */
  filter: ChatFilter;
  conversationIds: string[];
  /** Omits muted conversations, and ignores `filter`. */
  unreadConversationCount: number;
}

export interface ChatsStore {
  state$: Observable<ChatsState>;
  getConversation: (conversationId: string) => Conversation | undefined;
  hasNoChats: () => boolean;
  selectFilter: (filter: ChatFilter) => void;
  loadNextPage: () => void;
  setPinned: (conversationId: string, isPinned: boolean) => Promise<void>;
  setMuted: (conversationId: string, isMuted: boolean) => Promise<void>;
  /** Deletes the messages for this user only. */
  deleteChat: (conversationId: string) => Promise<void>;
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
  const { conversations, settings } = client;
  const state$ = observable<ChatsState>({
    hasSynced: false,
    filter: 'all',
    conversationIds: [],
    unreadConversationCount: 0,
  });
  const cache = createRecordCache(
    conversations.getConversations,
    ({ membership }) => membership.conversationId,
  );
  let windowSize = CHATS_PAGE_SIZE;
  let selectedFilter: ChatFilter = 'all';
  let hasSynced = false;

  const scheduleRefresh = createWorker(tasks, async () => {
    const hadSyncedBeforeQuery = hasSynced;
    const filter = selectedFilter;
    const blockedUserIds = blocks.listBlockedUserIds();
    const conversationIds = await conversations.listIds(filter, windowSize, blockedUserIds);
    const unreadConversationCount = await conversations.countUnreadConversations(blockedUserIds);
    const publishRecords = await cache.loadRecords(conversationIds);
    batch(() => {
      publishRecords();
      state$.assign({
        hasSynced: hadSyncedBeforeQuery,
        filter,
        conversationIds,
        unreadConversationCount,
      });
    });
  });

  function hasNoChats(): boolean {
    const state = state$.get();
    return state.hasSynced && state.filter === 'all' && state.conversationIds.length === 0;
  }

  function selectFilter(filter: ChatFilter): void {
    selectedFilter = filter;
    windowSize = CHATS_PAGE_SIZE;
    scheduleRefresh();
  }

  function loadNextPage(): void {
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
    hasNoChats,
    selectFilter,
    loadNextPage,
    // The device time orders a pin only until the server's time replaces it.
    setPinned: (conversationId, isPinned) =>
      settings.updateSettings(conversationId, { pinnedAt: isPinned ? Date.now() * 1_000 : 0 }),
    setMuted: (conversationId, isMuted) => settings.updateSettings(conversationId, { isMuted }),
    deleteChat: settings.clearConversation,
    countUnsentMessages: conversations.countUnsentMessages,
    openConversation,
  };
}
