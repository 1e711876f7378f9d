import { AppError } from '@domain/errors';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';
import type { Unsubscribe } from '@/platform/subscription';

/** Owns background work, subscriptions and timers, so that one call ends all of them. */
export interface TaskScope {
  /** Starts a task that no caller awaits, and reports its failure. */
  run: (task: () => Promise<unknown>) => void;
  /** Does nothing after disposal, when unfinished tasks fail on the closed database. */
  reportError: (error: unknown) => void;
  /** Ignores an AppError, which is an expected failure. */
  reportUnexpectedError: (error: unknown) => void;
  /** Resolves early on disposal. */
  delay: (durationMs: number) => Promise<void>;
  /** Returns a function that unregisters `cleanup`. */
  onDispose: (cleanup: () => void) => Unsubscribe;
  isDisposed: () => boolean;
  dispose: () => void;
}

export function createTaskScope(crashReporter: CrashReporter): TaskScope {
  const cleanups = new Set<() => void>();
  let isDisposed = false;

  function reportError(error: unknown): void {
    if (!isDisposed) crashReporter.recordError(error);
  }

  function onDispose(cleanup: () => void): Unsubscribe {
    if (isDisposed) cleanup();
    else cleanups.add(cleanup);
    return () => cleanups.delete(cleanup);
  }

  function delay(durationMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(finishDelay, durationMs);
      function finishDelay(): void {
        clearTimeout(timer);
        cleanups.delete(finishDelay);
        resolve();
      }
      onDispose(finishDelay);
    });
  }

  return {
    run(task) {
      if (!isDisposed) task().catch(reportError);
    },
    reportError,
    reportUnexpectedError(error) {
      if (!(error instanceof AppError)) reportError(error);
    },
    delay,
    onDispose,
    isDisposed: () => isDisposed,
    dispose() {
      isDisposed = true;
      cleanups.forEach((cleanup) => cleanup());
      cleanups.clear();
    },
  };
}

/** Creates a scope that can end before `parent`, and that ends with it at the latest. */
export function createChildScope(parent: TaskScope): TaskScope {
  const child = createTaskScope({ recordError: parent.reportError });
  const detachFromParent = parent.onDispose(child.dispose);
  child.onDispose(detachFromParent);
  return child;
}
