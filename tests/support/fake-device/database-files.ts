import { memoize } from 'es-toolkit/function';
import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/platform/database/database';

// These skip sql.js's emulated file system, which would take most of a transaction's time.
const PRAGMAS = 'PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE';

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export function createFakeDatabaseFiles() {
  const databases = new Map<string, Database>();
  const state = { isDiskFull: false };

  async function open(name: string): Promise<SqlConnection> {
    const sqlite = await initSqlJs();
    if (!databases.has(name)) databases.set(name, new sqlite.Database().run(PRAGMAS));
    let isClosed = false;
    function getDatabase() {
      if (isClosed) throw new Error(`Database ${name} is closed`);
      return databases.get(name)!;
    }

    const prepareStatement = memoize((sql: string) => getDatabase().prepare(sql));

    return {
      async execAsync(sql) {
        getDatabase().exec(sql);
      },
      async runAsync(sql, parameters) {
        if (state.isDiskFull) throw new Error('database or disk is full');
        prepareStatement(sql).run(parameters);
      },
      async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
        const statement = prepareStatement(sql);
        statement.bind(parameters);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        statement.reset();
        return rows;
      },
      async closeAsync() {
        isClosed = true;
        prepareStatement.cache.clear();
      },
    };
  }

  return {
    open,
    async remove(name: string) {
      databases.get(name)?.close();
      databases.delete(name);
    },
    listNames: () => [...databases.keys()],
    setDiskFull(isDiskFull: boolean) {
      state.isDiskFull = isDiskFull;
    },
  };
}
