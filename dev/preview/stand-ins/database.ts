import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles, SqlConnection } from '@/platform/database/database';
import { removeDatabaseFile } from '@/platform/database/database.adapter';

declare global {
  interface Window {
    /** The signed-in user's SQLite, for the browser's console and the benchmarks. */
    previewDatabase: SqlConnection;
  }
}

/** The browser build of expo-sqlite has no SQLCipher, and opens in one tab per origin. */
export const databaseFiles: DatabaseFiles = {
  async open(name) {
    window.previewDatabase = await openDatabaseAsync(`${name}.db`);
    return window.previewDatabase;
  },
  remove: (name) => removeDatabaseFile(`${name}.db`),
};
