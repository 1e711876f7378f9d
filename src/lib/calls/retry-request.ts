import { AppError, getErrorCode } from '@domain/errors';
import { SECOND_MS } from '@domain/time';
import pTimeout from 'p-timeout';

import type { TaskScope } from '../tasks/task-scope';

/** A request on a broken socket must leave time for a retry before the call's own timeouts. */
const ATTEMPT_TIMEOUT_MS = 3 * SECOND_MS;
const RETRY_DELAY_MS = 500;

/** Repeats an idempotent request while the server is unreachable, until `tasks` is disposed. */
export async function retryRequest<Result>(
  tasks: TaskScope,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  for (;;) {
    try {
      return await pTimeout(sendRequest(), {
        milliseconds: ATTEMPT_TIMEOUT_MS,
        message: new AppError('unavailable', `No response within ${ATTEMPT_TIMEOUT_MS} ms`),
      });
    } catch (error) {
      if (getErrorCode(error) !== 'unavailable') throw error;
      await tasks.delay(RETRY_DELAY_MS);
      if (tasks.isDisposed()) throw error;
    }
  }
}
