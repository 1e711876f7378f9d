import type { Membership } from '@domain/conversation';
import type { Message, SendState } from '@domain/message';
import { TOMBSTONE } from '@domain/message-change';

import { sql } from '../database/sql';
import type { ChatDatabase } from './chat-database';
import { MESSAGE_JSON } from './message.repository';

export type MessageReference = Pick<Message, 'id' | 'conversationId'>;

export interface OutboxEntry {
  message: Message;
  membership: Membership;
  failedAttemptCount: number;
}

/** A message with an attachment waits for "upload" and then "send". Others wait only for "send". */
export type OutboxStep = 'upload' | 'send';

/** The queue is the rows of `messages` whose send_state is "sending", in local order. */
export interface OutboxRepository {
  insertMessage: (message: Message) => Promise<void>;
  listPendingConversationIds: () => Promise<string[]>;
  getNextEntry: (conversationId: string, step: OutboxStep) => Promise<OutboxEntry | null>;
  markUploaded: (message: MessageReference) => Promise<void>;
  /** Returns a "failed" message to its first step, because an unreferenced upload expires. */
  requeueMessage: (message: MessageReference) => Promise<void>;
  /**
   * Resolves to false, and deletes nothing, if the message is already "sent". If a deleted message
   * syncs later, it is deleted for everyone.
   */
  deleteMessage: (message: MessageReference) => Promise<boolean>;
  /** Does nothing to a message that is already "sent". */
  setSendState: (
    message: MessageReference,
    sendState: SendState,
    failedAttemptCount: number,
  ) => Promise<void>;
}

export function createOutboxRepository(database: ChatDatabase): OutboxRepository {
  return {
    insertMessage: ({ id, conversationId, senderId, content, displayedAt }) =>
      database.commit(
        [
          sql`INSERT INTO messages
              (id, conversation_id, sender_id, content, send_state, queued_at, outbox_step)
            VALUES (${id}, ${conversationId}, ${senderId}, ${JSON.stringify(content)}, 'sending',
              ${displayedAt}, ${'attachment' in content ? 'upload' : 'send'})`,
          // This moves the conversation to the top of the list without using the device clock.
          sql`UPDATE conversations SET activity_at = (SELECT MAX(activity_at) + 1 FROM conversations)
            WHERE id = ${conversationId}`,
        ],
        { conversationIds: [conversationId], messageIds: [id] },
      ),

    async listPendingConversationIds() {
      const rows = await database.query<{ conversation_id: string }>(
        sql`SELECT DISTINCT conversation_id FROM messages WHERE send_state = 'sending'`,
      );
      return rows.map((row) => row.conversation_id);
    },

    async getNextEntry(conversationId, step) {
      const [row] = await database.query<{
        message: string;
        membership: string;
        failed_attempt_count: number;
      }>(sql`
        SELECT ${MESSAGE_JSON} AS message, membership, failed_attempt_count
        FROM messages JOIN conversations ON conversations.id = conversation_id
        WHERE conversation_id = ${conversationId} AND send_state = 'sending'
          AND outbox_step = ${step}
        ORDER BY local_order LIMIT 1`);
      if (!row) return null;
      return {
        message: JSON.parse(row.message) as Message,
        membership: JSON.parse(row.membership) as Membership,
        failedAttemptCount: row.failed_attempt_count,
      };
    },

    markUploaded: ({ id, conversationId }) =>
      database.commit([sql`UPDATE messages SET outbox_step = 'send' WHERE id = ${id}`], {
        conversationIds: [conversationId],
        messageIds: [id],
      }),

    requeueMessage: ({ id, conversationId }) =>
      database.commit(
        [
          sql`UPDATE messages SET send_state = 'sending', failed_attempt_count = 0,
              outbox_step = IIF(content -> 'attachment' IS NULL, 'send', 'upload')
            WHERE id = ${id} AND send_state = 'failed'`,
        ],
        { conversationIds: [conversationId], messageIds: [id] },
      ),

    async deleteMessage({ id, conversationId }) {
      await database.commit(
        [
          sql`INSERT INTO discarded_messages (id, conversation_id, tombstone)
            SELECT id, conversation_id, ${JSON.stringify(TOMBSTONE)} FROM messages
            WHERE id = ${id} AND send_state != 'sent'`,
          sql`DELETE FROM messages WHERE id = ${id} AND send_state != 'sent'`,
          // The commit recomputes activity_at from the synced messages.
          sql`UPDATE conversations SET activity_at = 0 WHERE id = ${conversationId} AND NOT EXISTS
            (SELECT 1 FROM messages WHERE conversation_id = ${conversationId} AND created_at IS NULL)`,
        ],
        { conversationIds: [conversationId], messageIds: [id] },
      );
      return (await database.query(sql`SELECT 1 FROM messages WHERE id = ${id}`)).length === 0;
    },

    setSendState: ({ id, conversationId }, sendState, failedAttemptCount) =>
      database.commit(
        [
          sql`UPDATE messages
            SET send_state = ${sendState}, failed_attempt_count = ${failedAttemptCount}
            WHERE id = ${id} AND send_state != 'sent'`,
        ],
        { conversationIds: [conversationId], messageIds: [id] },
      ),
  };
}
