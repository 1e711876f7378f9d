import type { Message, ServerMessage } from '@domain/message';

import type { MediaClient } from '../media/media-client';
import type { SessionScope } from '../session/session-scope';
import { startCollectionSync } from '../sync/collection-sync';
import { type ChatDatabase, createChatDatabase } from './chat-database';
import { type ChatSettingsClient, startChatSettingsClient } from './chat-settings';
import {
  type ConversationRepository,
  createConversationRepository,
} from './conversation.repository';
import { createMessageHistory, type MessageHistory } from './history';
import { createMessageRepository, type MessageRepository } from './message.repository';
import { createMessageChangeRepository } from './message-change.repository';
import { type MessageChangeQueue, startMessageChangeQueue } from './message-change-queue';
import { type Outbox, startOutbox } from './outbox';
import { createOutboxRepository } from './outbox.repository';
import { isProvisional } from './provisional-membership';
import { startReceiptSender } from './receipts';

export interface ChatClient {
  conversations: ConversationRepository;
  messages: MessageRepository;
  history: MessageHistory;
  outbox: Outbox;
  changeQueue: MessageChangeQueue;
  /** Fetches a message that is not stored. Resolves to undefined if it is missing or hidden. */
  loadMessage: (messageId: string) => Promise<Message | undefined>;
  settings: ChatSettingsClient;
  /** Creates the conversation on the server if only this device has it. */
  ensureConversation: (conversationId: string) => Promise<void>;
  /** Resolves once SQLite holds the user's conversations, from this launch or an earlier one. */
  initialSync: Promise<void>;
  /** Resolves once SQLite holds what changed while the app was closed, suspended or offline. */
  waitUntilCurrent: () => Promise<unknown>;
  /** Calls the listener after each committed change to the chat tables. */
  subscribe: ChatDatabase['subscribe'];
}

/** Starts the work that keeps SQLite and the server in agreement: sync, outbox and receipts. */
export function startChatClient(scope: SessionScope, mediaClient: MediaClient): ChatClient {
  const { userId, backend } = scope;
  const chatDatabase = createChatDatabase(scope.database);
  const conversations = createConversationRepository(chatDatabase);
  const changes = createMessageChangeRepository(chatDatabase);
  const { scheduleFlush, ...changeQueue } = startMessageChangeQueue(scope, changes);
  const hiddenMessageSync = startCollectionSync(scope, {
    cursorName: 'hiddenMessages',
    subscribeToChanges: backend.chat.subscribeToHiddenMessages,
    storeDocuments: (hiddenMessages) => changes.hideMessages(hiddenMessages, 'server'),
  });

  /** A new device must know what the user deleted before it stores anything that could show it. */
  function deferStore<Document>(
    storeDocuments: (documents: Document[]) => Promise<void>,
  ): (documents: Document[]) => Promise<void> {
    return (documents) => hiddenMessageSync.initialSync.then(() => storeDocuments(documents));
  }

  async function storeMessages(serverMessages: ServerMessage[]): Promise<void> {
    await messageRepository.upsertMessages(serverMessages);
    // An SQLite trigger queues a deletion if an own message syncs after the user removed it.
    if (serverMessages.some(({ senderId }) => senderId === userId)) scheduleFlush();
  }

  const messageRepository = createMessageRepository(chatDatabase);
  const messages = { ...messageRepository, upsertMessages: deferStore(storeMessages) };
  const history = createMessageHistory(scope, messages);

  async function ensureConversation(conversationId: string): Promise<void> {
    const [conversation] = await conversations.getConversations([conversationId]);
    if (!conversation || !isProvisional(conversation.membership)) return;
    const { peer, providerId } = conversation.membership;
    await backend.callFunction('openConversation', { peerId: peer.userId, providerId });
  }

  async function loadMessage(messageId: string): Promise<Message | undefined> {
    const [storedMessage] = await messages.getMessages([messageId]);
    if (storedMessage) return storedMessage;
    const serverMessage = await backend.chat.fetchMessage(messageId);
    if (serverMessage) await messages.upsertMessages([serverMessage]);
    return (await messages.getMessages([messageId]))[0];
  }

  const membershipSync = startCollectionSync(scope, {
    cursorName: 'memberships',
    subscribeToChanges: backend.chat.subscribeToMemberships,
    storeDocuments: deferStore(conversations.upsertMemberships),
  });
  const messageSync = startCollectionSync(scope, {
    cursorName: 'messages',
    getInitialCursor: history.getSyncStart,
    subscribeToChanges: backend.chat.subscribeToMessages,
    storeDocuments: messages.upsertMessages,
  });
  startReceiptSender(scope, chatDatabase, conversations);
  const outbox = startOutbox(scope, {
    repository: createOutboxRepository(chatDatabase),
    mediaClient,
    ensureConversation,
  });

  return {
    conversations,
    messages,
    history,
    outbox,
    settings: startChatSettingsClient(scope, chatDatabase, outbox),
    ensureConversation,
    changeQueue,
    loadMessage,
    initialSync: membershipSync.initialSync,
    waitUntilCurrent: () =>
      Promise.all([membershipSync.waitUntilCurrent(), messageSync.waitUntilCurrent()]),
    subscribe: chatDatabase.subscribe,
  };
}
