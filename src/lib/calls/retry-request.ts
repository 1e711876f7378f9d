import { getErrorCode } from '@domain/errors';

import type { TaskScope } from '../tasks/task-scope';

const RETRY_DELAY_MS = 500;

/** Repeats an idempotent request while the server is unreachable, until `tasks` is disposed. */
export async function retryRequest<Result>(
  tasks: TaskScope,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  for (;;) {
    try {
      return await sendRequest();
    } catch (error) {
      if (getErrorCode(error) !== 'unavailable') throw error;
      await tasks.delay(RETRY_DELAY_MS);
      if (tasks.isDisposed()) throw error;
    }
  }
}
