import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/platform/database/database';
import { removeDatabaseFile } from '@/platform/database/database.adapter';

/** The browser build of expo-sqlite has no SQLCipher, and opens in one tab per origin. */
export const databaseFiles: DatabaseFiles = {
  open: (name) => openDatabaseAsync(`${name}.db`),
  remove: (name) => removeDatabaseFile(`${name}.db`),
};
