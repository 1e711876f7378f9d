import { AppError, getErrorCode } from '@domain/errors';
import { SECOND_MS } from '@domain/time';

import type { SessionScope } from '../session/session-scope';
import { createWorker, type RetryPolicy } from '../tasks/worker';
import type { ChatDatabase } from './chat-database';

// Each commit can request a flush, so a request must not shorten the delay.
const RETRY_POLICY: RetryPolicy = { getDelayMs: () => 5 * SECOND_MS, defersRequests: true };

interface PendingWriteSource<Write> {
  listWrites: () => Promise<Write[]>;
  sendWrite: (write: Write) => Promise<void>;
}

/** Sends the writes that SQLite lists as pending, after each commit and when the network returns. */
export function startPendingWriteSender<Write>(
  { device, tasks }: SessionScope,
  chatDatabase: ChatDatabase,
  { listWrites, sendWrite }: PendingWriteSource<Write>,
): void {
  async function flushWrites(): Promise<void> {
    if (!device.connectivity.isOnline()) return;
    const results = await Promise.allSettled((await listWrites()).map(sendWrite));
    const errors = results.flatMap((result) =>
      result.status === 'rejected' ? [result.reason] : [],
    );
    const unexpectedError = errors.find((error) => !(error instanceof AppError));
    if (unexpectedError) throw unexpectedError;
    // A denial means that another device is ahead. Its update schedules the next flush.
    const transientError = errors.find((error) => getErrorCode(error) === 'unavailable');
    if (transientError) throw transientError;
  }

  const scheduleFlush = createWorker(tasks, flushWrites, RETRY_POLICY);
  tasks.onDispose(chatDatabase.subscribe(scheduleFlush));
  tasks.onDispose(device.connectivity.subscribe(scheduleFlush));
  scheduleFlush();
}
