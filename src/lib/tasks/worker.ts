import type { TaskScope } from './task-scope';

/**
 * Returns a function that schedules `task`. Runs never overlap, and any number of requests during
 * a run cause exactly one more run.
 */
export function createWorker(tasks: TaskScope, task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested && !tasks.isDisposed()) {
      isRequested = false;
      await task().catch(tasks.reportError);
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) tasks.run(runWhileRequested);
  };
}
