import type { Message, MessageKey, ServerMessage } from '@domain/message';

import { sql, toSqlList } from '../database/sql';
import type { ChatDatabase } from './chat-database';

/** An SQL expression for the current row of `messages` as the JSON of a Message. */
export const MESSAGE_JSON = sql`json_object(
  'id', messages.id, 'conversationId', conversation_id, 'senderId', sender_id,
  'content', json(content), 'sendState', send_state,
  'createdAt', created_at, 'displayedAt', IFNULL(created_at, queued_at), 'queuedAt', queued_at,
  'localChange', json((
    SELECT json_object('status', status, 'content', json(message_changes.content))
    FROM message_changes WHERE message_id = messages.id)))`;

export interface MessageRange {
  conversationId: string;
  /** Inclusive. */
  from: MessageKey;
  /** Exclusive. */
  before: MessageKey;
}

export interface MessageRepository {
  /** Skips the messages that the user deleted for themselves, and keeps a pending local change. */
  upsertMessages: (messages: ServerMessage[]) => Promise<void>;
  getMessages: (messageIds: string[]) => Promise<Message[]>;
  /** Lists synced messages from `from` in server order, and then unsynced ones in local order. */
  listThreadIds: (conversationId: string, from: MessageKey) => Promise<string[]>;
  /** Lists synced messages in server order. Both keys are inclusive. */
  listRangeIds: (conversationId: string, from: MessageKey, to: MessageKey) => Promise<string[]>;
  /** Lists the stored messages of `kinds`, in the order of the thread. */
  listMessagesByKind: (conversationId: string, kinds: string[]) => Promise<Message[]>;
  /** Lists up to `maxCount` keys of `range`, newest first. */
  listKeys: (range: MessageRange, maxCount: number) => Promise<MessageKey[]>;
  /** Lists up to `maxCount` keys, oldest first. */
  listNewerKeys: (
    conversationId: string,
    after: MessageKey,
    maxCount: number,
  ) => Promise<MessageKey[]>;
}

export function createMessageRepository(database: ChatDatabase): MessageRepository {
  return {
    upsertMessages: (messages) =>
      database.commit(
        messages.map(
          ({ id, conversationId, senderId, content, createdAt, updatedAt }) => sql`
            INSERT INTO messages
              (id, conversation_id, sender_id, content, send_state, created_at, updated_at)
            SELECT ${id}, ${conversationId}, ${senderId}, ${JSON.stringify(content)}, 'sent',
              ${createdAt}, ${updatedAt}
            WHERE NOT EXISTS (SELECT 1 FROM hidden_messages WHERE message_id = ${id})
            ON CONFLICT (id) DO UPDATE SET
              content = IFNULL(
                (SELECT content FROM message_changes WHERE message_id = ${id} AND status = 'pending'),
                excluded.content),
              send_state = 'sent',
              created_at = excluded.created_at, updated_at = excluded.updated_at
            WHERE updated_at IS NULL OR excluded.updated_at > updated_at`,
        ),
        {
          conversationIds: [...new Set(messages.map(({ conversationId }) => conversationId))],
          messageIds: messages.map(({ id }) => id),
        },
      ),

    async getMessages(messageIds) {
      const rows = await database.query<{ message: string }>(
        sql`SELECT ${MESSAGE_JSON} AS message FROM messages WHERE id IN ${toSqlList(messageIds)}`,
      );
      return rows.map(({ message }) => JSON.parse(message) as Message);
    },

    async listThreadIds(conversationId, from) {
      const rows = await database.query<{ id: string }>(sql`
        SELECT id, 0 AS section, created_at AS position FROM messages
          WHERE conversation_id = ${conversationId}
            AND (created_at, id) >= (${from.createdAt}, ${from.id})
        UNION ALL
        SELECT id, 1, local_order FROM messages
          WHERE conversation_id = ${conversationId} AND created_at IS NULL
        ORDER BY section, position, id`);
      return rows.map(({ id }) => id);
    },

    async listRangeIds(conversationId, from, to) {
      const rows = await database.query<{ id: string }>(sql`
        SELECT id FROM messages
        WHERE conversation_id = ${conversationId}
          AND (created_at, id) >= (${from.createdAt}, ${from.id})
          AND (created_at, id) <= (${to.createdAt}, ${to.id})
        ORDER BY created_at, id`);
      return rows.map(({ id }) => id);
    },

    async listMessagesByKind(conversationId, kinds) {
      const rows = await database.query<{ message: string }>(sql`
        SELECT ${MESSAGE_JSON} AS message FROM messages
        WHERE conversation_id = ${conversationId} AND content ->> 'kind' IN ${toSqlList(kinds)}
        ORDER BY created_at NULLS LAST, IIF(created_at IS NULL, local_order, id)`);
      return rows.map(({ message }) => JSON.parse(message) as Message);
    },

    listKeys: ({ conversationId, from, before }, maxCount) =>
      database.query<MessageKey>(sql`
        SELECT created_at AS createdAt, id FROM messages
        WHERE conversation_id = ${conversationId}
          AND (created_at, id) >= (${from.createdAt}, ${from.id})
          AND (created_at, id) < (${before.createdAt}, ${before.id})
        ORDER BY created_at DESC, id DESC LIMIT ${maxCount}`),

    listNewerKeys: (conversationId, after, maxCount) =>
      database.query<MessageKey>(sql`
        SELECT created_at AS createdAt, id FROM messages
        WHERE conversation_id = ${conversationId}
          AND (created_at, id) > (${after.createdAt}, ${after.id})
        ORDER BY created_at, id LIMIT ${maxCount}`),
  };
}
