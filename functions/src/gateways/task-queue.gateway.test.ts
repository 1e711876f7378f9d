import { getFunctions } from 'firebase-admin/functions';

import { UpstreamError } from '../shared/upstream-error';
import { createCloudTaskQueue } from './task-queue.gateway';

jest.mock('firebase-admin/functions', () => ({ getFunctions: jest.fn() }));

const TASK = { functionName: 'expireRingingCall', data: { callId: 'call-1' }, runAtMs: 45_000 };

function createFixture() {
  const enqueue = jest.fn().mockResolvedValue(undefined);
  const taskQueue = jest.fn(() => ({ enqueue }));
  getFunctions.mockReturnValue({ taskQueue });
  const enqueueTask = () => createCloudTaskQueue(() => 'asia-southeast1').enqueueTask(TASK);
  return { enqueue, taskQueue, enqueueTask };
}

test("selects the queue in the functions' region", async () => {
  const { taskQueue, enqueueTask } = createFixture();

  await enqueueTask();

  expect(taskQueue).toHaveBeenCalledWith('locations/asia-southeast1/functions/expireRingingCall');
});

test('schedules the task at runAtMs', async () => {
  const { enqueue, enqueueTask } = createFixture();

  await enqueueTask();

  expect(enqueue).toHaveBeenCalledWith(TASK.data, { scheduleTime: new Date(45_000) });
});

test('rejects with an UpstreamError if Cloud Tasks fails', async () => {
  const { enqueue, enqueueTask } = createFixture();
  enqueue.mockRejectedValue(new Error('The service is currently unavailable'));

  await expect(enqueueTask()).rejects.toThrow(UpstreamError);
});
