import type { HiddenMessage } from '@domain/message';
import type { RawContent } from '@domain/message-content';

import { type Sql, sql, toSqlList } from '../database/sql';
import type { ChatDatabase } from './chat-database';
import type { MessageReference } from './outbox.repository';

/** `content` replaces the content of the message. */
export type MessageChange = MessageReference & { content: RawContent };

export interface MessageChangeRepository {
  /** Applies `change` to the stored message, and replaces an earlier change of that message. */
  insertChange: (change: MessageChange) => Promise<void>;
  listPendingChanges: () => Promise<MessageChange[]>;
  /** Does nothing if a later change has replaced `change`. */
  deleteChange: (change: MessageChange) => Promise<void>;
  /** Restores `serverContent`. Does nothing if a later change has replaced `change`. */
  rejectChange: (change: MessageChange, serverContent: RawContent) => Promise<void>;
  /** Deletes the messages, and keeps sync and history from storing them again. */
  hideMessages: (messages: HiddenMessage[], source: 'device' | 'server') => Promise<void>;
  listUnsyncedHiddenMessages: () => Promise<HiddenMessage[]>;
}

export function createMessageChangeRepository(database: ChatDatabase): MessageChangeRepository {
  function commitChange({ id, conversationId }: MessageChange, statements: Sql[]): Promise<void> {
    return database.commit(statements, { conversationIds: [conversationId], messageIds: [id] });
  }

  return {
    insertChange(change) {
      const content = JSON.stringify(change.content);
      return commitChange(change, [
        sql`INSERT OR REPLACE INTO message_changes (message_id, conversation_id, content)
          VALUES (${change.id}, ${change.conversationId}, ${content})`,
        sql`UPDATE messages SET content = ${content} WHERE id = ${change.id}`,
      ]);
    },

    async listPendingChanges() {
      const rows = await database.query<MessageReference & { content: string }>(sql`
        SELECT message_id AS id, conversation_id AS conversationId, content
        FROM message_changes WHERE status = 'pending'`);
      return rows.map((row) => ({ ...row, content: JSON.parse(row.content) as RawContent }));
    },

    deleteChange: (change) =>
      commitChange(change, [
        sql`DELETE FROM message_changes WHERE ${buildChangeCondition(change)}`,
      ]),

    rejectChange: (change, serverContent) =>
      commitChange(change, [
        sql`UPDATE message_changes SET status = 'rejected' WHERE ${buildChangeCondition(change)}`,
        sql`UPDATE messages SET content = ${JSON.stringify(serverContent)}
          WHERE id = (SELECT message_id FROM message_changes WHERE ${buildChangeCondition(change)})`,
      ]),

    hideMessages(messages, source) {
      const messageIds = messages.map(({ id }) => id);
      return database.commit(
        [
          ...messages.map(
            ({ id, conversationId, createdAt }) => sql`
              INSERT OR REPLACE INTO hidden_messages (message_id, conversation_id, created_at, is_synced)
              VALUES (${id}, ${conversationId}, ${createdAt}, ${source === 'server' ? 1 : 0})`,
          ),
          sql`DELETE FROM messages WHERE id IN ${toSqlList(messageIds)}`,
          // A pending change must still reach the peer.
          sql`DELETE FROM message_changes
            WHERE status = 'rejected' AND message_id IN ${toSqlList(messageIds)}`,
        ],
        { conversationIds: messages.map(({ conversationId }) => conversationId), messageIds },
      );
    },

    listUnsyncedHiddenMessages: () =>
      database.query<HiddenMessage>(sql`
        SELECT message_id AS id, conversation_id AS conversationId, created_at AS createdAt
        FROM hidden_messages WHERE is_synced = 0`),
  };
}

function buildChangeCondition({ id, content }: MessageChange): Sql {
  return sql`message_id = ${id} AND message_changes.content = ${JSON.stringify(content)}`;
}
