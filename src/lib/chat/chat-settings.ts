import type { SessionScope } from '../session/session-scope';
import type { ChatDatabase } from './chat-database';
import {
  type ChatSettingsRepository,
  createChatSettingsRepository,
} from './chat-settings.repository';
import type { Outbox } from './outbox';
import { startPendingWriteSender } from './pending-writes';

/** Each change resolves once SQLite has it. The write to the server continues in the background. */
export interface ChatSettingsClient {
  updateSettings: ChatSettingsRepository['updateSettings'];
  /** Deletes the conversation's messages for this user, unsent ones included, and unpins it. */
  clearConversation: (conversationId: string) => Promise<void>;
}

export function startChatSettingsClient(
  scope: SessionScope,
  chatDatabase: ChatDatabase,
  outbox: Outbox,
): ChatSettingsClient {
  const { userId, backend, tasks } = scope;
  const repository = createChatSettingsRepository(chatDatabase);

  const scheduleFlush = startPendingWriteSender(scope, {
    listWrites: repository.listPendingWrites,
    async sendWrite(write) {
      const { conversationId, settings, clearedAt } = write;
      await backend.chat.writeSettings(userId, conversationId, { ...settings, clearedAt });
      await repository.acknowledgeWrite(write);
    },
  });
  tasks.onDispose(chatDatabase.subscribe(scheduleFlush));

  return {
    updateSettings: repository.updateSettings,
    async clearConversation(conversationId) {
      const unsyncedMessages = await repository.listUnsyncedMessages(conversationId);
      await repository.clearConversation(conversationId, unsyncedMessages);
      // This aborts their uploads. Before the clear, it could also delete one for the peer.
      const unsentMessages = unsyncedMessages.filter(({ sendState }) => sendState !== 'sent');
      await Promise.all(unsentMessages.map(outbox.discardMessage));
    },
  };
}
