import type { Message } from '@domain/message';
import type { RawContent } from '@domain/message-content';
import { getSearchableText } from '@domain/message-search';
import { foldText } from '@domain/text';
import { join } from 'sql-template-tag';

import type { Database } from '../database/database';
import { type Sql, sql, toSqlList } from '../database/sql';
import { PEER_ID } from './conversation.repository';
import { MESSAGE_JSON } from './message.repository';

export const INDEX_BATCH_SIZE = 200;

export interface ChatName {
  conversationId: string;
  peerId: string;
  displayName: string;
  businessName: string | null;
}

interface MessageQuery {
  /** Folded, and not empty. A message must contain all of them. */
  terms: string[];
  excludedPeerIds: string[];
  maxCount: number;
}

export interface SearchRepository {
  /** Lists the conversations of the Chats list, most recent first. */
  listChatNames: (excludedPeerIds: string[]) => Promise<ChatName[]>;
  /** Computes each missing search_text. SQLite itself folds only the case of ASCII letters. */
  indexMessages: () => Promise<void>;
  /** Lists the indexed messages that match, newest first. */
  findMessages: (query: MessageQuery) => Promise<Message[]>;
}

interface UnindexedRow {
  localOrder: number;
  content: string;
}

export function createSearchRepository(database: Database): SearchRepository {
  return {
    listChatNames: (excludedPeerIds) =>
      database.query<ChatName>(sql`
        SELECT id AS conversationId, ${PEER_ID} AS peerId,
          membership ->> '$.peer.displayName' AS displayName,
          membership ->> '$.business.name' AS businessName
        FROM conversations
        WHERE activity_at > 0 AND ${PEER_ID} NOT IN ${toSqlList(excludedPeerIds)}
        ORDER BY activity_at DESC, id DESC`),

    async indexMessages() {
      let rows: UnindexedRow[] = [];
      do {
        rows = await database.query<UnindexedRow>(sql`
          SELECT local_order AS localOrder, content FROM messages
          WHERE search_text IS NULL AND local_order > ${rows.at(-1)?.localOrder ?? 0}
          ORDER BY local_order LIMIT ${INDEX_BATCH_SIZE}`);
        if (rows.length > 0) await database.write([buildSearchTextUpdate(rows)]);
      } while (rows.length === INDEX_BATCH_SIZE);
    },

    async findMessages({ terms, excludedPeerIds, maxCount }) {
      // Unlike LIKE, instr has no wildcards. Unlike FTS5, it finds one or two Chinese characters.
      const termConditions = terms.map((term) => sql`instr(search_text, ${term}) > 0`);
      const order = sql`ORDER BY IFNULL(created_at, queued_at) DESC`;
      // The subquery limits the rows before their JSON is built.
      const rows = await database.query<{ message: string }>(sql`
        SELECT ${MESSAGE_JSON} AS message FROM messages WHERE local_order IN (
          SELECT local_order FROM messages
          WHERE ${join(termConditions, ' AND ')} AND conversation_id NOT IN
            (SELECT id FROM conversations WHERE ${PEER_ID} IN ${toSqlList(excludedPeerIds)})
          ${order} LIMIT ${maxCount}
        ) ${order}`);
      return rows.map(({ message }) => JSON.parse(message) as Message);
    },
  };
}

/** Skips a row whose content has changed since it was read. */
function buildSearchTextUpdate(rows: UnindexedRow[]): Sql {
  const entries = rows.map((row) => ({
    ...row,
    searchText: foldText(getSearchableText(JSON.parse(row.content) as RawContent)),
  }));
  return sql`
    UPDATE messages SET search_text = entry.value ->> 'searchText'
    FROM json_each(${JSON.stringify(entries)}) AS entry
    WHERE local_order = entry.value ->> 'localOrder' AND content = entry.value ->> 'content'`;
}
