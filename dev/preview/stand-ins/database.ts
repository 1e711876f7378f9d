import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/platform/database/database';

/** The browser build of expo-sqlite has no SQLCipher, and opens in one tab per origin. */
export const databaseFiles: DatabaseFiles = {
  open: (name) => openDatabaseAsync(`${name}.db`),
  remove: (name) => deleteDatabaseAsync(`${name}.db`),
};
