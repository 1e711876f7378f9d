import { AppError } from '@domain/errors';

import { computeBackoffMs } from './backoff';
import type { TaskScope } from './task-scope';

/**
 * Returns a function that schedules `task`. Runs never overlap, and any number of requests during
 * a run cause exactly one more run. A run that fails unexpectedly, as on a full disk, is repeated
 * after a backoff delay.
 */
export function createWorker(tasks: TaskScope, task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;
  let isRetryPending = false;
  let failureCount = 0;

  function scheduleRun(): void {
    isRequested = true;
    if (!isRunning) tasks.run(runWhileRequested);
  }

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested && !tasks.isDisposed()) {
      isRequested = false;
      try {
        await task();
        failureCount = 0;
      } catch (error) {
        tasks.reportError(error);
        if (!(error instanceof AppError) && !isRetryPending) tasks.run(retryAfterBackoff);
      }
    }
    isRunning = false;
  }

  async function retryAfterBackoff(): Promise<void> {
    isRetryPending = true;
    const backoffMs = computeBackoffMs(failureCount);
    failureCount += 1;
    await tasks.delay(backoffMs);
    isRetryPending = false;
    scheduleRun();
  }

  return scheduleRun;
}
