import { AppError } from '@domain/errors';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { createTaskScope } from './task-scope';
import { createWorker, type RetryPolicy } from './worker';

const DISK_ERROR = new Error('database or disk is full');

function createFixture(retryPolicy?: RetryPolicy) {
  const recordError = jest.fn();
  const tasks = createTaskScope({ recordError });
  const task = jest.fn(async () => {});
  return { recordError, tasks, task, scheduleRun: createWorker(tasks, task, retryPolicy) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs once more for any number of requests during a run', async () => {
  const { task, scheduleRun } = createFixture();

  scheduleRun();
  scheduleRun();
  scheduleRun();
  await jest.advanceTimersByTimeAsync(0);

  expect(task).toHaveBeenCalledTimes(2);
});

test('reports a failed run', async () => {
  const { recordError, task, scheduleRun } = createFixture();
  task.mockRejectedValueOnce(DISK_ERROR);

  scheduleRun();
  await jest.advanceTimersByTimeAsync(0);

  expect(recordError).toHaveBeenCalledWith(DISK_ERROR);
});

test('retries an unexpected failure after 1, 2 and 4 seconds', async () => {
  const { task, scheduleRun } = createFixture();
  task.mockRejectedValue(DISK_ERROR);

  scheduleRun();
  await jest.advanceTimersByTimeAsync(7 * SECOND_MS);

  expect(task).toHaveBeenCalledTimes(4);
});

test('does not delay a request until the retry', async () => {
  const { task, scheduleRun } = createFixture();
  task.mockRejectedValueOnce(DISK_ERROR);
  scheduleRun();
  await jest.advanceTimersByTimeAsync(0);

  scheduleRun();

  expect(task).toHaveBeenCalledTimes(2);
});

test('does not retry an AppError', async () => {
  const { task, scheduleRun } = createFixture();
  task.mockRejectedValue(new AppError('permission-denied', 'The rules deny the write'));

  scheduleRun();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(task).toHaveBeenCalledTimes(1);
});

test('does not retry after disposal', async () => {
  const { tasks, task, scheduleRun } = createFixture();
  task.mockRejectedValue(DISK_ERROR);
  scheduleRun();
  await jest.advanceTimersByTimeAsync(0);

  tasks.dispose();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(task).toHaveBeenCalledTimes(1);
});

describe('with a retry policy, after the failure "unavailable"', () => {
  const DELAY_STEP_MS = 10 * SECOND_MS;
  const getDelayMs = (earlierFailureCount: number) => (earlierFailureCount + 1) * DELAY_STEP_MS;

  /** Every run fails. The first one has failed at 0 ms. */
  async function createFailedFixture({ defersRequests = false } = {}) {
    const fixture = createFixture({ getDelayMs, defersRequests });
    const failureTimesMs: number[] = [];
    jest.setSystemTime(0);
    fixture.task.mockImplementation(async () => {
      failureTimesMs.push(Date.now());
      throw new AppError('unavailable', 'The request has no response');
    });
    fixture.scheduleRun();
    await jest.advanceTimersByTimeAsync(0);
    return { ...fixture, failureTimesMs };
  }

  test("retries after each of the policy's delays", async () => {
    const { failureTimesMs } = await createFailedFixture();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(failureTimesMs).toEqual([0, 10_000, 30_000, 60_000]);
  });

  test('reports no error', async () => {
    const { recordError } = await createFailedFixture();

    expect(recordError).not.toHaveBeenCalled();
  });

  test('a successful run resets the delay', async () => {
    const { task, scheduleRun, failureTimesMs } = await createFailedFixture();
    task.mockResolvedValueOnce(undefined);
    await jest.advanceTimersByTimeAsync(DELAY_STEP_MS);

    scheduleRun();
    await jest.advanceTimersByTimeAsync(DELAY_STEP_MS);

    expect(failureTimesMs).toEqual([0, 10_000, 20_000]);
  });

  test.each([
    ['replaces the retry', false, [0, 1_000, 21_000]],
    ['waits for the retry', true, [0, 10_000]],
  ])('a request %s if defersRequests is %s', async (_result, defersRequests, expectedTimesMs) => {
    const { scheduleRun, failureTimesMs } = await createFailedFixture({ defersRequests });
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    scheduleRun();
    await jest.advanceTimersByTimeAsync(2 * DELAY_STEP_MS);

    expect(failureTimesMs).toEqual(expectedTimesMs);
  });

  test.each([false, true])(
    'disposal clears the timer if defersRequests is %s',
    async (defersRequests) => {
      const { tasks } = await createFailedFixture({ defersRequests });

      tasks.dispose();

      expect(jest.getTimerCount()).toBe(0);
    },
  );
});
