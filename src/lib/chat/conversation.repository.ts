import type { ChatFilter, Membership, Watermarks } from '@domain/conversation';
import type { Message } from '@domain/message';
import type { EpochMicros } from '@domain/time';

import { type Sql, sql, toSqlList } from '../database/sql';
import { type ChatDatabase, SUMMARY_JSON } from './chat-database';
import { MESSAGE_JSON } from './message.repository';

export const PEER_ID = sql`membership ->> '$.peer.userId'`;

const FILTER_CONDITIONS: Record<ChatFilter, Sql> = {
  all: sql`TRUE`,
  unread: sql`unread_count > 0`,
  providers: sql`membership ->> 'providerId' = ${PEER_ID}`,
  enquiries: sql`membership ->> 'providerId' = membership ->> 'userId'`,
};

export type LastMessage = Omit<Message, 'id' | 'conversationId'>;

/** A membership combined with what this device knows and the server may not know yet. */
export interface Conversation {
  membership: Membership;
  /** False until the first message, and from "Delete chat" until the next one. */
  isListed: boolean;
  lastMessage: LastMessage | null;
  unreadCount: number;
  readAt: EpochMicros;
  receivedAt: EpochMicros;
}

export interface PendingReceipt extends Watermarks {
  conversationId: string;
}

export interface ConversationRepository {
  upsertMemberships: (memberships: Membership[]) => Promise<void>;
  /** Does nothing if the conversation is already stored. */
  insertMembership: (membership: Membership) => Promise<void>;
  getConversations: (conversationIds: string[]) => Promise<Conversation[]>;
  /** Lists conversations that have a message: the pinned ones, and then the most recent. */
  listIds: (filter: ChatFilter, maxCount: number, excludedPeerIds: string[]) => Promise<string[]>;
  /** Omits muted conversations. */
  countUnreadConversations: (excludedPeerIds: string[]) => Promise<number>;
  /** Counts the messages, edits and deletions that only this device has. */
  countUnsentMessages: () => Promise<number>;
  markRead: (conversationId: string) => Promise<void>;
  /** Lists the watermarks that are ahead of the server's. */
  listPendingReceipts: () => Promise<PendingReceipt[]>;
}

interface ConversationRow {
  membership: string;
  read_at: EpochMicros;
  received_at: EpochMicros;
  unread_count: number;
  activity_at: EpochMicros;
  summary: string | null;
  last_synced_message: string | null;
  last_unsynced_message: string | null;
  /** 1 if the user deleted the membership's `lastMessage` for themselves. */
  is_summary_hidden: number;
}

export function createConversationRepository(database: ChatDatabase): ConversationRepository {
  return {
    upsertMemberships: (memberships) =>
      database.commit(memberships.flatMap(buildMembershipUpsert), {
        conversationIds: memberships.map(({ conversationId }) => conversationId),
        messageIds: [],
      }),

    insertMembership: (membership) =>
      database.commit(
        [
          sql`INSERT OR IGNORE INTO conversations (id, membership)
            VALUES (${membership.conversationId}, ${JSON.stringify(membership)})`,
        ],
        { conversationIds: [membership.conversationId], messageIds: [] },
      ),

    async getConversations(conversationIds) {
      const threadMessages = sql`
        SELECT ${MESSAGE_JSON} FROM messages WHERE conversation_id = conversations.id`;
      const rows = await database.query<ConversationRow>(sql`
        SELECT json_patch(membership, IFNULL(pending_settings, '{}')) AS membership,
          read_at, received_at, unread_count, activity_at, ${SUMMARY_JSON} AS summary,
          (${threadMessages} AND created_at IS NOT NULL ORDER BY created_at DESC, id DESC LIMIT 1)
            AS last_synced_message,
          (${threadMessages} AND created_at IS NULL ORDER BY local_order DESC LIMIT 1)
            AS last_unsynced_message,
          EXISTS (SELECT 1 FROM hidden_messages WHERE conversation_id = conversations.id
            AND created_at = membership ->> '$.lastMessage.createdAt') AS is_summary_hidden
        FROM conversations WHERE id IN ${toSqlList(conversationIds)}`);
      return rows.map(toConversation);
    },

    async listIds(filter, maxCount, excludedPeerIds) {
      const rows = await database.query<{ id: string }>(sql`
        SELECT id FROM conversations
        WHERE activity_at > 0 AND ${PEER_ID} NOT IN ${toSqlList(excludedPeerIds)}
          AND ${FILTER_CONDITIONS[filter]}
        ORDER BY pinned_at DESC, activity_at DESC, id DESC LIMIT ${maxCount}`);
      return rows.map(({ id }) => id);
    },

    async countUnreadConversations(excludedPeerIds) {
      const [row] = await database.query<{ count: number }>(sql`
        SELECT COUNT(*) AS count FROM conversations
        WHERE unread_count > 0 AND NOT is_muted AND ${PEER_ID} NOT IN ${toSqlList(excludedPeerIds)}`);
      return row?.count ?? 0;
    },

    async countUnsentMessages() {
      const [row] = await database.query<{ count: number }>(
        sql`SELECT (SELECT COUNT(*) FROM messages WHERE send_state != 'sent')
          + (SELECT COUNT(*) FROM message_changes WHERE status = 'pending')
          + (SELECT COUNT(*) FROM hidden_messages WHERE is_synced = 0) AS count`,
      );
      return row?.count ?? 0;
    },

    markRead: (conversationId) =>
      database.commit(
        [
          sql`UPDATE conversations SET read_at = MAX(read_at, received_at) WHERE id = ${conversationId}`,
        ],
        { conversationIds: [conversationId], messageIds: [] },
      ),

    listPendingReceipts: () =>
      database.query<PendingReceipt>(sql`
        SELECT id AS conversationId, read_at AS lastReadAt,
          MAX(received_at, membership ->> 'lastDeliveredAt') AS lastDeliveredAt
        FROM conversations
        WHERE received_at > membership ->> 'lastDeliveredAt' OR read_at > membership ->> 'lastReadAt'`),
  };
}

/** Also deletes the messages that the user has cleared on another device. */
function buildMembershipUpsert(membership: Membership): Sql[] {
  const { conversationId, lastReadAt, clearedAt } = membership;
  const upsert = sql`
    INSERT INTO conversations (id, membership, read_at, cleared_at)
    VALUES (${conversationId}, ${JSON.stringify(membership)}, ${lastReadAt}, ${clearedAt})
    ON CONFLICT (id) DO UPDATE SET membership = excluded.membership,
      read_at = MAX(read_at, excluded.read_at), cleared_at = MAX(cleared_at, excluded.cleared_at)`;
  const deletion = sql`
    DELETE FROM messages WHERE conversation_id = ${conversationId} AND created_at <= ${clearedAt}`;
  return clearedAt > 0 ? [upsert, deletion] : [upsert];
}

function toConversation(row: ConversationRow): Conversation {
  const summary = row.summary ? (JSON.parse(row.summary) as Membership['lastMessage']) : null;
  return {
    membership: JSON.parse(row.membership) as Membership,
    isListed: row.activity_at > 0,
    lastMessage: selectLastMessage(row, row.is_summary_hidden ? null : summary),
    unreadCount: row.unread_count,
    readAt: row.read_at,
    receivedAt: row.received_at,
  };
}

/** Selects the newest of the outbox's message, the stored message and the server's summary. */
function selectLastMessage(
  row: ConversationRow,
  summary: Membership['lastMessage'],
): LastMessage | null {
  const syncedMessage = row.last_synced_message
    ? (JSON.parse(row.last_synced_message) as Message)
    : null;
  const syncedAt = syncedMessage?.createdAt ?? 0;
  const summaryAt = summary?.createdAt ?? 0;

  // Only queueing a message moves activity_at past every server time.
  if (row.last_unsynced_message && row.activity_at > Math.max(syncedAt, summaryAt)) {
    return JSON.parse(row.last_unsynced_message) as Message;
  }
  if (summary === null || syncedAt >= summaryAt) return syncedMessage;
  const { senderId, snippet, createdAt } = summary;
  return { senderId, content: snippet, sendState: 'sent', createdAt, displayedAt: createdAt };
}
