import { UNREAD_EXEMPT_FIELD } from '@domain/unread';
import { createNanoEvents } from 'nanoevents';

import type { Unsubscribe } from '@/platform/subscription';

import type { Database } from '../database/database';
import { type Sql, sql, toSqlList } from '../database/sql';

/** An SQL expression for the `lastMessage` of a row of `conversations`. NULL if it is cleared. */
export const SUMMARY_JSON = sql`IIF(
  membership ->> '$.lastMessage.createdAt' > cleared_at, membership -> 'lastMessage', NULL)`;

export interface ChatChange {
  conversationIds: string[];
  messageIds: string[];
}

/** The chat tables. Every write goes through `commit`, which keeps derived columns current. */
export interface ChatDatabase {
  query: Database['query'];
  commit: (statements: Sql[], change: ChatChange) => Promise<void>;
  subscribe: (listener: (change: ChatChange) => void) => Unsubscribe;
}

export function createChatDatabase(database: Database): ChatDatabase {
  const events = createNanoEvents<{ change: (change: ChatChange) => void }>();
  return {
    query: database.query,
    async commit(statements, change) {
      await database.write([...statements, buildDerivedColumnsUpdate(change.conversationIds)]);
      events.emit('change', change);
    },
    subscribe: (listener) => events.on('change', listener),
  };
}

function buildDerivedColumnsUpdate(conversationIds: string[]): Sql {
  const threadMessages = sql`messages WHERE conversation_id = conversations.id`;
  const peerMessages = sql`${threadMessages} AND sender_id = membership ->> '$.peer.userId'`;

  // A delivery receipt is pending while this is later than the membership's lastDeliveredAt.
  const receivedAt = sql`IFNULL((SELECT MAX(created_at) FROM ${peerMessages}), 0)`;

  // The server's count includes messages that this device never downloaded, but it arrives after
  // the messages do, and it is valid only for the watermark that it was computed from.
  const localUnreadCount = sql`(SELECT COUNT(*) FROM ${peerMessages}
    AND created_at > read_at AND content ->> ${UNREAD_EXEMPT_FIELD} IS NOT TRUE)`;
  const serverUnreadCount = sql`IIF(
    membership ->> 'unreadSince' = MAX(read_at, cleared_at), membership ->> 'unreadCount', 0)`;

  // cleared_at does not cover a message that the user cleared before it synced.
  const isSummaryCleared = sql`EXISTS (
    SELECT 1 FROM hidden_messages JOIN cleared_unsynced_messages AS cleared ON cleared.id = message_id
    WHERE conversation_id = conversations.id AND created_at = membership ->> '$.lastMessage.createdAt')`;

  // The sort key of the Chats list is the newest message's time, and 0 hides the conversation. The
  // outbox raises it above all others when it queues a message, so a non-empty thread keeps it.
  const activityAt = sql`MAX(
    IIF(EXISTS (SELECT 1 FROM ${threadMessages}), activity_at, 0),
    IIF(${isSummaryCleared}, 0, IFNULL(${SUMMARY_JSON} ->> 'createdAt', 0)),
    IFNULL((SELECT MAX(created_at) FROM ${threadMessages}), 0))`;

  return sql`
    UPDATE conversations SET
      received_at = ${receivedAt},
      unread_count = MAX(${localUnreadCount}, ${serverUnreadCount}),
      activity_at = ${activityAt}
    WHERE id IN ${toSqlList(conversationIds)}`;
}
