import type { ChatSettings } from '@domain/conversation';
import type { Message } from '@domain/message';
import type { EpochMicros } from '@domain/time';

import { type Sql, sql } from '../database/sql';
import type { ChatDatabase } from './chat-database';
import { MESSAGE_JSON } from './message.repository';

interface PendingSettingsWrite {
  conversationId: string;
  /** Only the changed settings, so that the write keeps another device's change to the others. */
  settings: Partial<ChatSettings>;
  clearedAt: EpochMicros;
  membershipUpdatedAt: EpochMicros;
}

export interface ChatSettingsRepository {
  updateSettings: (conversationId: string, settings: Partial<ChatSettings>) => Promise<void>;
  listUnsyncedMessages: (conversationId: string) => Promise<Message[]>;
  /** Moves cleared_at to the newest message that this device knows, and deletes the messages. */
  clearConversation: (conversationId: string, unsyncedMessages: Message[]) => Promise<void>;
  /** Omits provisional memberships, which the server does not have yet. */
  listPendingWrites: () => Promise<PendingSettingsWrite[]>;
  /** Does nothing if the user has made another change since `write` was listed. */
  acknowledgeWrite: (write: PendingSettingsWrite) => Promise<void>;
}

export function createChatSettingsRepository(database: ChatDatabase): ChatSettingsRepository {
  function commitStatements(conversationId: string, statements: Sql[]): Promise<void> {
    return database.commit(statements, { conversationIds: [conversationId], messageIds: [] });
  }

  return {
    updateSettings: (conversationId, settings) =>
      commitStatements(conversationId, [buildSettingsUpdate(conversationId, settings)]),

    async listUnsyncedMessages(conversationId) {
      const rows = await database.query<{ message: string }>(sql`
        SELECT ${MESSAGE_JSON} AS message FROM messages
        WHERE conversation_id = ${conversationId} AND created_at IS NULL`);
      return rows.map(({ message }) => JSON.parse(message) as Message);
    },

    clearConversation: (conversationId, unsyncedMessages) =>
      commitStatements(conversationId, [
        ...unsyncedMessages.map(
          ({ id }) => sql`INSERT OR IGNORE INTO cleared_unsynced_messages VALUES (${id})`,
        ),
        sql`INSERT OR IGNORE INTO cleared_unsynced_messages
          SELECT id FROM discarded_messages WHERE conversation_id = ${conversationId}`,
        sql`UPDATE conversations SET cleared_at = MAX(
            cleared_at,
            IFNULL(membership ->> '$.lastMessage.createdAt', 0),
            IFNULL((SELECT MAX(created_at) FROM messages WHERE conversation_id = conversations.id), 0)
          ) WHERE id = ${conversationId}`,
        buildSettingsUpdate(conversationId, { pinnedAt: 0 }),
        sql`DELETE FROM messages WHERE conversation_id = ${conversationId}`,
      ]),

    async listPendingWrites() {
      const rows = await database.query<{ write: string }>(sql`
        SELECT json_object(
          'conversationId', id, 'settings', json(pending_settings), 'clearedAt', cleared_at,
          'membershipUpdatedAt', membership ->> 'updatedAt') AS write
        FROM conversations WHERE pending_settings IS NOT NULL AND membership ->> 'updatedAt' > 0`);
      return rows.map(({ write }) => JSON.parse(write) as PendingSettingsWrite);
    },

    // The patch covers the time until the listener returns the write. A membership that has synced
    // in the meantime is not patched, because it may hold a later change from another device.
    acknowledgeWrite: ({ conversationId, settings, clearedAt, membershipUpdatedAt }) =>
      commitStatements(conversationId, [
        sql`UPDATE conversations SET
            membership = IIF(membership ->> 'updatedAt' = ${membershipUpdatedAt},
              json_patch(membership, pending_settings), membership),
            pending_settings = NULL
          WHERE id = ${conversationId}
            AND pending_settings = ${JSON.stringify(settings)} AND cleared_at = ${clearedAt}`,
      ]),
  };
}

function buildSettingsUpdate(conversationId: string, settings: Partial<ChatSettings>): Sql {
  return sql`
    UPDATE conversations
    SET pending_settings = json_patch(IFNULL(pending_settings, '{}'), ${JSON.stringify(settings)})
    WHERE id = ${conversationId}`;
}
