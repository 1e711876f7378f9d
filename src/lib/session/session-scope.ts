import type { KeyValueStorage } from '@/platform/key-value/key-value';
import type { DeviceServices } from '@/platform/services';

import type { Backend } from '../backend/backend';
import type { Database } from '../database/database';
import type { TaskScope } from '../tasks/task-scope';

/** The dependencies that every module of a signed-in user is built from. */
export interface SessionScope {
  userId: string;
  backend: Backend;
  device: DeviceServices;
  /** This user's database. Sign-out deletes it. */
  database: Database;
  /** This user's keys. Sign-out removes them. */
  userStorage: KeyValueStorage;
  /** Disposed at sign-out. */
  tasks: TaskScope;
}
