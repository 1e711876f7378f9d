import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlValue } from '@/platform/database/database';

import type { Sql } from './sql';

export interface Database {
  query: <Row>(statement: Sql) => Promise<Row[]>;
  /** Runs `statements` in one transaction. */
  write: (statements: Sql[]) => Promise<void>;
  close: () => Promise<void>;
}

/** Applies the `migrations` that the file lacks. `user_version` is the number applied so far. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<Database> {
  // Statements share one connection, so without the mutex a query could see a partial transaction.
  const mutex = new Mutex();

  function query<Row>({ sql, values }: Sql): Promise<Row[]> {
    return mutex.runExclusive(() => connection.getAllAsync<Row>(sql, values as SqlValue[]));
  }

  function runTransaction(runStatements: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      await connection.execAsync('BEGIN');
      try {
        await runStatements();
        await connection.execAsync('COMMIT');
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled back.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  async function applyMigrations(): Promise<void> {
    const [pragma] = await connection.getAllAsync<{ user_version: number }>(
      'PRAGMA user_version',
      [],
    );
    for (let version = pragma?.user_version ?? 0; version < migrations.length; version += 1) {
      await runTransaction(() =>
        connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
      );
    }
  }

  try {
    await applyMigrations();
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  return {
    query,
    write: (statements) =>
      runTransaction(async () => {
        for (const { sql, values } of statements) {
          await connection.runAsync(sql, values as SqlValue[]);
        }
      }),
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}
