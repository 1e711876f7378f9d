import { AppError } from '@domain/errors';
import { SECOND_MS } from '@domain/time';
import { when } from '@legendapp/state';
import pTimeout from 'p-timeout';

import type { SessionScope } from '@/lib/session/session-scope';

export const SYNC_TIMEOUT_MS = 8 * SECOND_MS;

/** A listener reports no failure, so a screen needs a timeout to end its loading state. */
export interface FirstSync {
  /** Rejects with "unavailable" if the device has no copy of the data after SYNC_TIMEOUT_MS. */
  waitUntilSynced: () => Promise<void>;
  /** Reopens the connection, which skips the SDK's reconnection backoff. */
  restartSync: () => void;
}

/** `hasSynced` must be observable. */
export function createFirstSync(
  { backend, tasks }: SessionScope,
  collectionName: string,
  hasSynced: () => boolean,
): FirstSync {
  return {
    async waitUntilSynced() {
      await pTimeout(when(hasSynced), {
        milliseconds: SYNC_TIMEOUT_MS,
        message: new AppError(
          'unavailable',
          `${collectionName} did not sync in ${SYNC_TIMEOUT_MS} ms`,
        ),
      });
    },
    restartSync: () => tasks.run(backend.reconnect),
  };
}
