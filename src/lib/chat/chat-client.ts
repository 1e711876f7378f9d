import type { MediaClient } from '../media/media-client';
import type { SessionScope } from '../session/session-scope';
import { startCollectionSync } from '../sync/collection-sync';
import { type ChatDatabase, createChatDatabase } from './chat-database';
import {
  type ConversationRepository,
  createConversationRepository,
} from './conversation.repository';
import { createMessageHistory, type MessageHistory } from './history';
import { createMessageRepository, type MessageRepository } from './message.repository';
import { type Outbox, startOutbox } from './outbox';
import { createOutboxRepository } from './outbox.repository';
import { isProvisional } from './provisional-membership';
import { startReceiptSender } from './receipts';

export interface ChatClient {
  conversations: ConversationRepository;
  messages: MessageRepository;
  history: MessageHistory;
  outbox: Outbox;
  /** Creates the conversation on the server if only this device has it. */
  ensureConversation: (conversationId: string) => Promise<void>;
  /** Resolves once SQLite holds the user's conversations, from this launch or an earlier one. */
  initialSync: Promise<void>;
  /** Calls the listener after each committed change to the chat tables. */
  subscribe: ChatDatabase['subscribe'];
}

/** Starts the work that keeps SQLite and the server in agreement: sync, outbox and receipts. */
export function startChatClient(scope: SessionScope, mediaClient: MediaClient): ChatClient {
  const { backend } = scope;
  const chatDatabase = createChatDatabase(scope.database);
  const conversations = createConversationRepository(chatDatabase);
  const messages = createMessageRepository(chatDatabase);
  const history = createMessageHistory(scope, messages);

  async function ensureConversation(conversationId: string): Promise<void> {
    const [conversation] = await conversations.getConversations([conversationId]);
    if (!conversation || !isProvisional(conversation.membership)) return;
    const { peer, providerId } = conversation.membership;
    await backend.callFunction('openConversation', { peerId: peer.userId, providerId });
  }

  const { initialSync } = startCollectionSync(scope, {
    cursorName: 'memberships',
    subscribe: backend.chat.subscribeToMemberships,
    store: conversations.upsertMemberships,
  });
  startCollectionSync(scope, {
    cursorName: 'messages',
    getInitialCursor: history.getSyncStart,
    subscribe: backend.chat.subscribeToMessages,
    store: messages.upsertMessages,
  });
  startReceiptSender(scope, chatDatabase, conversations);

  return {
    conversations,
    messages,
    history,
    outbox: startOutbox(scope, {
      repository: createOutboxRepository(chatDatabase),
      mediaClient,
      ensureConversation,
    }),
    ensureConversation,
    initialSync,
    subscribe: chatDatabase.subscribe,
  };
}
