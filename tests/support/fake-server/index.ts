import { BUNDLED_CATEGORIES } from '@domain/category';
import { AppError } from '@domain/errors';
import { HOUR_MS } from '@domain/time';

import type { Backend } from '@/lib/backend/backend';

import { createFakeBlocksService } from './blocks';
import { createFakeBusinessService } from './business';
import { createFakeCallService } from './calls';
import { createFakeChatService } from './chat';
import type { FakeConnection } from './connection';
import { createFakeContactsCallables } from './contacts';
import { createFakeServerCore } from './core';
import { createFakeMediaService } from './media';
import { createFakeNotificationService } from './notifications';
import { createFakeQuickRepliesService } from './quick-replies';
import { createFakeVisitService } from './visits';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory backend for unit and screen tests. The emulator suites test the real one. */
export function createFakeServer() {
  const core = createFakeServerCore();
  const { accounts } = core;
  const blocks = createFakeBlocksService();
  const business = createFakeBusinessService();
  const chat = createFakeChatService(core);
  const notifications = createFakeNotificationService();
  const media = createFakeMediaService();
  const quickReplies = createFakeQuickRepliesService();
  const calls = createFakeCallService(core, chat);
  const visits = createFakeVisitService(core, chat);

  /** Handlers of `(input, userId)` by callable name. A callable without one is "unavailable". */
  const callables: Record<string, (input: never, userId: string) => unknown> = {
    ...createFakeContactsCallables(core),
    ...notifications.callables,
    ...media.callables,
    ...calls.callables,
    ...business.callables,
    ...visits.callables,
    openConversation: ({ peerId }, userId) => ({
      conversationId: chat.openConversation(userId, peerId),
    }),
  };

  function createBackend(connection: FakeConnection): Backend {
    const { sendRequest, openListener } = connection;
    return {
      reconnect: () => connection.reconnect(),
      callFunction: (name, input) =>
        sendRequest(name, input, () => {
          if (!callables[name]) throw new AppError('unavailable', `The fake server has no ${name}`);
          return callables[name](input, connection.userId);
        }),
      account: {
        subscribeToAccount: (userId, observer) =>
          openListener(observer.next, (emitValue) => {
            emitValue(accounts.getDocument(userId));
            return accounts.subscribe((id) => id === userId && emitValue(accounts.getDocument(id)));
          }),
        updateAccount: (userId, changes) =>
          sendRequest('updateAccount', changes, () => accounts.updateDocument(userId, changes)),
      },
      auth: {
        // A fake custom token is the user id.
        signIn: (customToken) =>
          sendRequest('signIn', customToken, () => void (connection.userId = customToken)),
        signOut: async () => void (connection.userId = null),
        async getTokenIssueTime() {
          const serverTime = core.getServerTime();
          const isExpired = serverTime - connection.tokenIssuedAt >= HOUR_MS * 1_000;
          if (isExpired) connection.tokenIssuedAt = serverTime;
          return connection.tokenIssuedAt;
        },
        subscribeToUserId: (listener) =>
          openListener(
            () => listener(connection.userId),
            (emitValue) => {
              emitValue(null);
              return () => {};
            },
          ),
      },
      blocks: blocks.createApi(connection),
      calls: calls.createApi(connection),
      categories: {
        fetchCategories: () => sendRequest('fetchCategories', null, () => BUNDLED_CATEGORIES),
      },
      business: business.createApi(connection),
      chat: chat.createApi(connection),
      quickReplies: quickReplies.createApi(connection),
      saved: business.createSavedApi(connection),
      visits: visits.createApi(connection),
    };
  }

  return {
    ...core,
    blocks,
    business,
    callables,
    calls,
    chat,
    notifications,
    media,
    quickReplies,
    visits,
    createBackend,
  };
}
