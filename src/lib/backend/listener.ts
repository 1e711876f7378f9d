import { getErrorCode } from '@domain/errors';
import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '@/platform/subscription';

import { computeBackoffMs, MAX_BACKOFF_MS } from '../tasks/backoff';
import type { TaskScope } from '../tasks/task-scope';

export interface Observer<Value> {
  next: (value: Value) => void;
  error: (error: Error) => void;
}

export type Subscribe<Value> = (observer: Observer<Value>) => Unsubscribe;

interface ListenerOptions<Value> {
  /** Runs before each start, so that it can read the latest stored cursor. */
  createSubscriber: () => Subscribe<Value> | Promise<Subscribe<Value>>;
  /** Runs for one value at a time, in order. After a failure, it skips the later values. */
  handleValue: (value: Value) => void | Promise<void>;
}

/**
 * Keeps a listener running until `tasks` is disposed. Firestore ends a listener at its first
 * error, so any failure, one in `handleValue` included, restarts it after a backoff delay.
 */
export function startListener<Value>(tasks: TaskScope, options: ListenerOptions<Value>): void {
  let failureCount = 0;

  tasks.run(async () => {
    while (!tasks.isDisposed()) {
      const startedAtMs = Date.now();
      try {
        const subscribe = await options.createSubscriber();
        if (!tasks.isDisposed()) await consumeValues(tasks, subscribe, options.handleValue);
      } catch (error) {
        if (getErrorCode(error) !== 'unavailable') tasks.reportError(error);
        // A listener that ran for longer than the longest delay had recovered.
        if (Date.now() - startedAtMs > MAX_BACKOFF_MS) failureCount = 0;
        await tasks.delay(computeBackoffMs(failureCount));
        failureCount += 1;
      }
    }
  });
}

/** Resolves when `tasks` is disposed, and rejects on the first failure. */
function consumeValues<Value>(
  tasks: TaskScope,
  subscribe: Subscribe<Value>,
  handleValue: ListenerOptions<Value>['handleValue'],
): Promise<void> {
  const mutex = new Mutex();
  const cleanups: Unsubscribe[] = [];
  let hasFailed = false;

  return new Promise<void>((resolve, reject) => {
    async function processValue(value: Value): Promise<void> {
      if (hasFailed || tasks.isDisposed()) return;
      try {
        await handleValue(value);
      } catch (error) {
        hasFailed = true;
        throw error;
      }
    }
    cleanups.push(
      tasks.onDispose(resolve),
      subscribe({
        next: (value) => void mutex.runExclusive(() => processValue(value)).catch(reject),
        error: reject,
      }),
    );
  }).finally(() => cleanups.forEach((cleanup) => cleanup()));
}
