import type { Membership } from '@domain/conversation';
import { deriveMessageStatus, type Message, type MessageStatus } from '@domain/message';
import { createFakeDevice } from '@tests/support/fake-device';
import { launchChatClient } from '@tests/support/launch-chat-client';

import type { ChatApi } from '@/lib/chat/chat.api';
import type { ChatChange } from '@/lib/chat/chat-database';

import { createModelConnection, type FaultQueues } from './model-connection';
import type { ModelServer } from './model-server';

export type ModelClient = Awaited<ReturnType<typeof createModelClient>>;

/** Replaces some operations of a ChatApi, to remove a safeguard from the client. */
export type Mutation = (chatApi: ChatApi) => Partial<ChatApi>;

/** A user's device. It records each status that SQLite holds for the user's own messages. */
export async function createModelClient(
  server: ModelServer,
  userId: string,
  queues: FaultQueues,
  mutation?: Mutation,
) {
  const { conversationId } = server;
  const device = createFakeDevice();
  let uuidCount = 0;
  device.cryptography.createUuid = () => `${userId}-message-${(uuidCount += 1)}`;
  const { chatApi, countLostAttempts } = createModelConnection(server, device.connectivity, queues);
  const backend = {
    // A new token is the worst case, because it moves a sync cursor furthest.
    auth: { getTokenIssueTime: async () => server.getServerTime() },
    chat: { ...chatApi, ...mutation?.(chatApi) },
  };

  const statusHistories = new Map<string, MessageStatus[]>();
  const ownMessages = new Map<string, Message>();
  let membership: Membership;
  let app = await launchApp();

  async function launchApp() {
    const launchedApp = await launchChatClient(userId, device, backend);
    launchedApp.chat.subscribe((change) => launchedApp.tasks.run(() => recordStatuses(change)));
    return launchedApp;
  }

  async function getConversation() {
    return (await app.chat.conversations.getConversations([conversationId]))[0]!;
  }

  async function recordStatuses({ messageIds }: ChatChange) {
    if (messageIds.length === 0) {
      membership = (await getConversation()).membership;
    } else {
      for (const message of await app.chat.messages.getMessages(messageIds)) {
        if (message.senderId === userId) ownMessages.set(message.id, message);
      }
    }
    for (const [id, message] of ownMessages) {
      const history = statusHistories.get(id) ?? [];
      const status = deriveMessageStatus(message, membership);
      if (status !== history.at(-1)) statusHistories.set(id, [...history, status]);
    }
  }

  return {
    userId,
    device,
    statusHistories,
    countLostAttempts,
    getConversation,
    get chat() {
      return app.chat;
    },
    listThread: () => app.listThread(conversationId),
    stopApp: () => app.stop(),
    async launchAppIfStopped() {
      if (app.tasks.isDisposed()) app = await launchApp();
    },
  };
}
