import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { StorageKeys } from '../storage-keys/storage-keys.adapter';
import type { DatabaseFiles } from './database';

export function createEncryptedDatabaseFiles({ keyId, databaseKey }: StorageKeys): DatabaseFiles {
  const getFileName = (name: string): string => `${keyId}-${name}.db`;
  return {
    async open(name) {
      const connection = await openDatabaseAsync(getFileName(name));
      try {
        await configureConnection(connection, databaseKey);
        return connection;
      } catch (error) {
        // expo-sqlite cannot delete a file that has an open connection.
        await connection.closeAsync();
        throw error;
      }
    },
    remove: (name) => removeDatabaseFile(getFileName(name)),
  };
}

export async function removeDatabaseFile(fileName: string): Promise<void> {
  // Opening creates a missing file, for which deleteDatabaseAsync would reject.
  await (await openDatabaseAsync(fileName)).closeAsync();
  await deleteDatabaseAsync(fileName);
}

async function configureConnection(connection: SQLiteDatabase, databaseKey: string): Promise<void> {
  // The x'…' form is a raw key, which skips SQLCipher's slow passphrase derivation.
  await connection.execAsync(`PRAGMA key = "x'${databaseKey}'"`);
  // SQLite without SQLCipher ignores "PRAGMA key" and would store plaintext.
  if ((await connection.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('SQLCipher is missing: build with the expo-sqlite option useSQLCipher');
  }
  await connection.execAsync('PRAGMA journal_mode = WAL');
}
