import type { Database } from '../database/database';
import { sql } from '../database/sql';

/** Triggers on `messages` add an object path when its message is deleted or loses its attachment. */
export interface OrphanedFileRepository {
  listObjectPaths: () => Promise<string[]>;
  deleteObjectPath: (objectPath: string) => Promise<void>;
}

export function createOrphanedFileRepository(database: Database): OrphanedFileRepository {
  return {
    async listObjectPaths() {
      const rows = await database.query<{ object_path: string }>(
        sql`SELECT object_path FROM orphaned_files`,
      );
      return rows.map((row) => row.object_path);
    },
    deleteObjectPath: (objectPath) =>
      database.write([sql`DELETE FROM orphaned_files WHERE object_path = ${objectPath}`]),
  };
}
