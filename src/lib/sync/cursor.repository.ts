import type { EpochMicros } from '@domain/time';

import type { Database } from '../database/database';
import { sql } from '../database/sql';

export interface CursorRepository {
  getCursor: (name: string) => Promise<EpochMicros | null>;
  /** A cursor never moves backwards. */
  advanceCursor: (name: string, value: EpochMicros) => Promise<void>;
}

export function createCursorRepository(database: Database): CursorRepository {
  return {
    async getCursor(name) {
      const [row] = await database.query<{ value: EpochMicros }>(
        sql`SELECT value FROM sync_cursors WHERE name = ${name}`,
      );
      return row?.value ?? null;
    },
    advanceCursor: (name, value) =>
      database.write([
        sql`INSERT INTO sync_cursors (name, value) VALUES (${name}, ${value})
          ON CONFLICT (name) DO UPDATE SET value = excluded.value WHERE excluded.value > value`,
      ]),
  };
}
