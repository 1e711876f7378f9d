import type { MessageKey } from '@domain/message';
import type { EpochMicros } from '@domain/time';
import { Mutex } from 'async-mutex';

import type { SessionScope } from '../session/session-scope';
import { createCursorRepository } from '../sync/cursor.repository';
import { createHistoryRepository, type HistoryState } from './history.repository';
import type { MessageRepository } from './message.repository';
import { isProvisional } from './provisional-membership';

export const MESSAGE_PAGE_SIZE = 50;
const RECENT_CONVERSATION_COUNT = 30;

// "~" sorts after every character of a message id.
const MAX_MESSAGE_ID = '~';
export const MIN_MESSAGE_KEY: MessageKey = { createdAt: 0, id: '' };
export const MAX_MESSAGE_KEY: MessageKey = {
  createdAt: Number.MAX_SAFE_INTEGER,
  id: MAX_MESSAGE_ID,
};

const SYNC_START_CURSOR = 'messagesStart';

/** A new device syncs from the user's newest message, and fetches older ones page by page. */
export interface MessageHistory {
  /** Returns the time after which sync stores every message. The first call needs the server. */
  getSyncStart: () => Promise<EpochMicros>;
  /** Returns the key from which the stored thread has no gap: MIN_MESSAGE_KEY if it is complete. */
  getBoundary: (conversationId: string) => Promise<MessageKey>;
  /** Stores the page before the boundary, and moves the boundary to the start of that page. */
  fetchOlderPage: (conversationId: string) => Promise<void>;
  /** Stores the first page of each recent conversation that has not fetched one. */
  fetchFirstPages: () => Promise<void>;
}

export function createMessageHistory(
  { userId, backend, database }: SessionScope,
  messages: MessageRepository,
): MessageHistory {
  const cursors = createCursorRepository(database);
  const repository = createHistoryRepository(database);
  const syncStartMutex = new Mutex();

  function getSyncStart(): Promise<EpochMicros> {
    return syncStartMutex.runExclusive(async () => {
      const storedStart = await cursors.getCursor(SYNC_START_CURSOR);
      if (storedStart !== null) return storedStart;
      const syncStart = await backend.chat.fetchNewestUpdateTime(userId);
      await cursors.advanceCursor(SYNC_START_CURSOR, syncStart);
      return syncStart;
    });
  }

  async function getBoundary(conversationId: string): Promise<MessageKey> {
    const state = await repository.getHistoryState(conversationId);
    if (state === null || isProvisional(state.membership)) return MIN_MESSAGE_KEY;
    const boundary = await getStoredBoundary(state);
    // The server has only cleared messages before such a boundary.
    return boundary.createdAt <= state.clearedAt ? MIN_MESSAGE_KEY : boundary;
  }

  async function getStoredBoundary(state: HistoryState): Promise<MessageKey> {
    if (state.boundary) return state.boundary;

    const syncStart = await cursors.getCursor(SYNC_START_CURSOR);
    if (syncStart === null) return MAX_MESSAGE_KEY;
    if (state.membership.createdAt > syncStart) return MIN_MESSAGE_KEY;
    return { createdAt: syncStart, id: MAX_MESSAGE_ID };
  }

  async function fetchOlderPage(conversationId: string): Promise<void> {
    await getSyncStart();
    const before = await getBoundary(conversationId);
    if (before.createdAt === MIN_MESSAGE_KEY.createdAt) return;

    const request = { conversationId, before, pageSize: MESSAGE_PAGE_SIZE };
    const page = await backend.chat.fetchHistoryPage(userId, request);
    await messages.upsertMessages(page.messages);
    await repository.setBoundary(conversationId, page.oldestKey ?? MIN_MESSAGE_KEY);
  }

  async function fetchFirstPages(): Promise<void> {
    const conversationIds = await repository.listUnfetchedIds(RECENT_CONVERSATION_COUNT);
    await Promise.all(conversationIds.map(fetchOlderPage));
  }

  return { getSyncStart, getBoundary, fetchOlderPage, fetchFirstPages };
}
