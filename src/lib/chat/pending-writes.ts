import { AppError, getErrorCode } from '@domain/errors';
import { SECOND_MS } from '@domain/time';

import type { SessionScope } from '../session/session-scope';
import { createWorker, type RetryPolicy } from '../tasks/worker';

// Each commit can request a flush, so a request must not shorten the delay.
const RETRY_POLICY: RetryPolicy = { getDelayMs: () => 5 * SECOND_MS, defersRequests: true };

interface PendingWriteSource<Write> {
  listWrites: () => Promise<Write[]>;
  sendWrite: (write: Write) => Promise<void>;
}

/**
 * Sends the writes that SQLite lists as pending, at once and when the network returns. Returns a
 * function that schedules a flush, to call after each commit that can add a write.
 */
export function startPendingWriteSender<Write>(
  { device, tasks }: SessionScope,
  { listWrites, sendWrite }: PendingWriteSource<Write>,
): () => void {
  async function flushWrites(): Promise<void> {
    if (!device.connectivity.isOnline()) return;
    const results = await Promise.allSettled((await listWrites()).map(sendWrite));
    const errors = results.flatMap((result) =>
      result.status === 'rejected' ? [result.reason] : [],
    );
    const unexpectedError = errors.find((error) => !(error instanceof AppError));
    if (unexpectedError) throw unexpectedError;
    // A denial is not retried: another device is ahead, and its update replaces the write.
    const transientError = errors.find((error) => getErrorCode(error) === 'unavailable');
    if (transientError) throw transientError;
  }

  const scheduleFlush = createWorker(tasks, flushWrites, RETRY_POLICY);
  tasks.onDispose(device.connectivity.subscribe(scheduleFlush));
  scheduleFlush();
  return scheduleFlush;
}
