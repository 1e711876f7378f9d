import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/platform/database/database';

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export function createFakeDatabaseFiles() {
  const databases = new Map<string, Database>();
  const state = { isDiskFull: false };

  async function open(name: string): Promise<SqlConnection> {
    const sqlite = await initSqlJs();
    if (!databases.has(name)) databases.set(name, new sqlite.Database());
    let isClosed = false;
    function getDatabase() {
      if (isClosed) throw new Error(`Database ${name} is closed`);
      return databases.get(name)!;
    }

    return {
      async execAsync(sql) {
        getDatabase().exec(sql);
      },
      async runAsync(sql, parameters) {
        if (state.isDiskFull) throw new Error('database or disk is full');
        getDatabase().run(sql, parameters);
      },
      async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
        const statement = getDatabase().prepare(sql, parameters);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        statement.free();
        return rows;
      },
      async closeAsync() {
        isClosed = true;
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
