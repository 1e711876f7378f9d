import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { StorageKeys } from '../storage-keys/storage-keys.adapter';
import type { DatabaseFiles } from './database';

export function createEncryptedDatabaseFiles({ keyId, databaseKey }: StorageKeys): DatabaseFiles {
  const getFileName = (name: string): string => `${keyId}-${name}.db`;
  return {
    async open(name) {
      const connection = await openDatabaseAsync(getFileName(name));
      // The x'…' form is a raw key, which skips SQLCipher's slow passphrase derivation.
      await connection.execAsync(`PRAGMA key = "x'${databaseKey}'"`);
      // SQLite without SQLCipher ignores "PRAGMA key" and would store plaintext.
      if ((await connection.getFirstAsync('PRAGMA cipher_version')) === null) {
        throw new Error('SQLCipher is missing: build with the expo-sqlite option useSQLCipher');
      }
      await connection.execAsync('PRAGMA journal_mode = WAL');
      return connection;
    },
    remove: (name) => deleteDatabaseAsync(getFileName(name)),
  };
}
