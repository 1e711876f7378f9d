import { AppError, getErrorCode } from '@domain/errors';

import { computeBackoffMs } from './backoff';
import type { TaskScope } from './task-scope';

export interface RetryPolicy {
  /** `earlierFailureCount` is 0 for the first failure after a successful run. */
  getDelayMs: (earlierFailureCount: number) => number;
  /** If true, a request waits for the end of the delay. Otherwise it replaces the retry at once. */
  defersRequests?: boolean;
}

const UNEXPECTED_FAILURE_POLICY: RetryPolicy = { getDelayMs: computeBackoffMs };

/**
 * Returns a function that schedules `task`. Runs never overlap, and any number of requests during
 * a run cause exactly one more run. A run that fails unexpectedly, as on a full disk, is reported
 * and repeated after a backoff delay. With `retryPolicy`, a run that fails with the code
 * "unavailable" is repeated too, and is not reported.
 */
export function createWorker(
  tasks: TaskScope,
  task: () => Promise<void>,
  retryPolicy?: RetryPolicy,
): () => void {
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let cancelRetry: (() => void) | undefined;

  function scheduleRun(): void {
    isRequested = true;
    if (!isRunning) tasks.run(runWhileRequested);
  }

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested && !tasks.isDisposed()) {
      isRequested = false;
      cancelRetry?.();
      try {
        await task();
        failureCount = 0;
      } catch (error) {
        await handleFailure(error);
      }
    }
    isRunning = false;
  }

  async function handleFailure(error: unknown): Promise<void> {
    if (retryPolicy && getErrorCode(error) === 'unavailable') return scheduleRetry(retryPolicy);
    tasks.reportError(error);
    if (!(error instanceof AppError)) return scheduleRetry(UNEXPECTED_FAILURE_POLICY);
  }

  async function scheduleRetry({ getDelayMs, defersRequests }: RetryPolicy): Promise<void> {
    const delayMs = getDelayMs(failureCount);
    failureCount += 1;
    if (defersRequests) await tasks.delay(delayMs).then(scheduleRun);
    else cancelRetry = startTimer(tasks, scheduleRun, delayMs);
  }

  return scheduleRun;
}

/** Returns a function that cancels the timer. Disposal of `tasks` cancels it too. */
function startTimer(tasks: TaskScope, callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  const unregisterCleanup = tasks.onDispose(() => clearTimeout(timer));
  return () => {
    clearTimeout(timer);
    unregisterCleanup();
  };
}
