import type { MessageKey } from '@domain/message';

import type { SessionScope } from '../session/session-scope';
import type { ChatClient } from './chat-client';
import { MAX_MESSAGE_KEY, MESSAGE_PAGE_SIZE, MIN_MESSAGE_KEY } from './history';

interface WindowContents {
  messageIds: string[];
  hasOlderMessages: boolean;
  hasNewerMessages: boolean;
}

/** A range of one conversation that has no gap. Its size does not depend on its position. */
export interface MessageWindow {
  readContents: () => Promise<WindowContents>;
  moveToLatest: (messageCount: number) => Promise<void>;
  /** Reduces the window to one stored message. */
  moveToMessage: (key: MessageKey) => void;
  extendOlder: () => Promise<void>;
  extendNewer: () => Promise<void>;
}

function isBefore(first: MessageKey, second: MessageKey): boolean {
  return first.createdAt === second.createdAt
    ? first.id < second.id
    : first.createdAt < second.createdAt;
}

/** SQLite may have gaps before the history boundary, so the pages there come from the server. */
export function createMessageWindow(
  { userId, backend }: SessionScope,
  { messages, history }: ChatClient,
  conversationId: string,
): MessageWindow {
  const request = { conversationId, pageSize: MESSAGE_PAGE_SIZE };
  // Both keys are inclusive. A null start follows the history boundary, and a null end follows the
  // newest message. A move replaces the object, so a page that is still loading has no effect.
  let range: { start: MessageKey | null; end: MessageKey | null } = {
    start: MAX_MESSAGE_KEY,
    end: null,
  };

  async function findStart(before: MessageKey, messageCount: number): Promise<MessageKey | null> {
    const from = await history.getBoundary(conversationId);
    if (isBefore(before, from)) {
      const page = await backend.chat.fetchHistoryPage(userId, { ...request, before });
      await messages.upsertMessages(page.messages);
      return page.oldestKey ?? MIN_MESSAGE_KEY;
    }
    const keys = await messages.listKeys({ conversationId, from, before }, messageCount + 1);
    // The extra key shows whether SQLite holds anything beyond the new window.
    return keys.length > messageCount ? (keys[messageCount - 1] ?? null) : null;
  }

  async function findEnd(after: MessageKey): Promise<MessageKey | null> {
    if (isBefore(after, await history.getBoundary(conversationId))) {
      const page = await backend.chat.fetchNewerPage(userId, { ...request, after });
      await messages.upsertMessages(page.messages);
      return page.newestKey;
    }
    const keys = await messages.listNewerKeys(conversationId, after, MESSAGE_PAGE_SIZE + 1);
    return keys.length > MESSAGE_PAGE_SIZE ? (keys[MESSAGE_PAGE_SIZE - 1] ?? null) : null;
  }

  return {
    async readContents() {
      const { start, end } = range;
      const from = start ?? (await history.getBoundary(conversationId));
      return {
        messageIds: await (end
          ? messages.listRangeIds(conversationId, from, end)
          : messages.listThreadIds(conversationId, from)),
        hasOlderMessages: from.createdAt > MIN_MESSAGE_KEY.createdAt,
        hasNewerMessages: end !== null,
      };
    },

    async moveToLatest(messageCount) {
      range = { start: await findStart(MAX_MESSAGE_KEY, messageCount), end: null };
    },

    moveToMessage(key) {
      range = { start: key, end: key };
    },

    async extendOlder() {
      const extendedRange = range;
      if (extendedRange.start === null) await history.fetchOlderPage(conversationId);
      else extendedRange.start = await findStart(extendedRange.start, MESSAGE_PAGE_SIZE);
    },

    async extendNewer() {
      const extendedRange = range;
      if (extendedRange.end !== null) extendedRange.end = await findEnd(extendedRange.end);
    },
  };
}
