import type { Membership } from '@domain/conversation';
import type { MessageKey } from '@domain/message';
import type { EpochMicros } from '@domain/time';

import type { Database } from '../database/database';
import { sql } from '../database/sql';

export interface HistoryState {
  membership: Membership;
  /** Null before the first page of history is fetched. */
  boundary: MessageKey | null;
  clearedAt: EpochMicros;
}

export interface HistoryRepository {
  getHistoryState: (conversationId: string) => Promise<HistoryState | null>;
  /** Lists those of the `recentCount` most recent conversations that have fetched no history. */
  listUnfetchedIds: (recentCount: number) => Promise<string[]>;
  setBoundary: (conversationId: string, boundary: MessageKey) => Promise<void>;
}

export function createHistoryRepository(database: Database): HistoryRepository {
  return {
    async getHistoryState(conversationId) {
      const [row] = await database.query<{ state: string }>(sql`
        SELECT json_object('membership', json(membership), 'boundary', json(history_boundary),
          'clearedAt', cleared_at) AS state
        FROM conversations WHERE id = ${conversationId}`);
      return row ? (JSON.parse(row.state) as HistoryState) : null;
    },
    async listUnfetchedIds(recentCount) {
      const rows = await database.query<{ id: string }>(sql`
        SELECT id FROM (
          SELECT id, history_boundary FROM conversations
          WHERE activity_at > 0 ORDER BY activity_at DESC LIMIT ${recentCount}
        ) WHERE history_boundary IS NULL`);
      return rows.map(({ id }) => id);
    },
    setBoundary: (conversationId, boundary) =>
      database.write([
        sql`UPDATE conversations SET history_boundary = ${JSON.stringify(boundary)}
          WHERE id = ${conversationId}`,
      ]),
  };
}
