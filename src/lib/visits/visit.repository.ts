import type { Visit } from '@domain/visit';

import type { Database } from '../database/database';
import { sql, toSqlList } from '../database/sql';

export interface VisitKey {
  id: string;
  conversationId: string;
}

export interface VisitRepository {
  /** A stored visit is never replaced by an earlier version. */
  upsertVisits: (visits: Visit[]) => Promise<void>;
  getVisits: (visitIds: string[]) => Promise<Visit[]>;
  /** Lists every visit, by start time. */
  listKeys: () => Promise<VisitKey[]>;
}

export function createVisitRepository(database: Database): VisitRepository {
  return {
    upsertVisits: (visits) =>
      database.write(
        visits.map(
          (visit) => sql`
            INSERT INTO visits (id, visit) VALUES (${visit.id}, ${JSON.stringify(visit)})
            ON CONFLICT (id) DO UPDATE SET visit = excluded.visit
            WHERE ${visit.version} >= visit ->> 'version'`,
        ),
      ),

    async getVisits(visitIds) {
      const rows = await database.query<{ visit: string }>(
        sql`SELECT visit FROM visits WHERE id IN ${toSqlList(visitIds)}`,
      );
      return rows.map(({ visit }) => JSON.parse(visit) as Visit);
    },

    listKeys: () =>
      database.query<VisitKey>(sql`
        SELECT id, visit ->> 'conversationId' AS conversationId FROM visits
        ORDER BY visit ->> '$.timeWindow.startMs', id`),
  };
}
