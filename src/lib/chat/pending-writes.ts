import { getErrorCode } from '@domain/errors';
import { SECOND_MS } from '@domain/time';

import type { SessionScope } from '../session/session-scope';
import { createWorker } from '../tasks/worker';
import type { ChatDatabase } from './chat-database';

const RETRY_DELAY_MS = 5 * SECOND_MS;

interface PendingWriteSource<Write> {
  listWrites: () => Promise<Write[]>;
  sendWrite: (write: Write) => Promise<void>;
}

/** Sends a user's pending membership writes after each commit and when the network returns. */
export function startPendingWriteSender<Write>(
  { device, tasks }: SessionScope,
  chatDatabase: ChatDatabase,
  { listWrites, sendWrite }: PendingWriteSource<Write>,
): void {
  const scheduleFlush = createWorker(tasks, async () => {
    if (!device.connectivity.isOnline()) return;
    const results = await Promise.allSettled((await listWrites()).map(sendWrite));
    // A denial means that another device is ahead. Its membership update schedules the next flush.
    const needsRetry = results.some(
      (result) => result.status === 'rejected' && getErrorCode(result.reason) === 'unavailable',
    );
    if (needsRetry) {
      await tasks.delay(RETRY_DELAY_MS);
      scheduleFlush();
    }
  });

  tasks.onDispose(chatDatabase.subscribe(scheduleFlush));
  tasks.onDispose(device.connectivity.subscribe(scheduleFlush));
  scheduleFlush();
}
