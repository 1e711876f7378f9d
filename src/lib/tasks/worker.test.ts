import { AppError } from '@domain/errors';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { createTaskScope } from './task-scope';
import { createWorker } from './worker';

const DISK_ERROR = new Error('database or disk is full');

function createFixture() {
  const recordError = jest.fn();
  const tasks = createTaskScope({ recordError });
  const task = jest.fn(async () => {});
  return { recordError, tasks, task, scheduleRun: createWorker(tasks, task) };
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
