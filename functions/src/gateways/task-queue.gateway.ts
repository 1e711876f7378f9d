import { getFunctions } from 'firebase-admin/functions';

import { awaitUpstream } from '../shared/upstream-error';

/** A task can run more than once. */
export interface Task {
  functionName: string;
  data: object;
  runAtMs: number;
}

export interface TaskQueue {
  enqueueTask: (task: Task) => Promise<void>;
}

export function createCloudTaskQueue(getRegion: () => string): TaskQueue {
  return {
    async enqueueTask({ functionName, data, runAtMs }) {
      const queue = getFunctions().taskQueue(`locations/${getRegion()}/functions/${functionName}`);
      const request = queue.enqueue(data, { scheduleTime: new Date(runAtMs) });
      await awaitUpstream(`Enqueueing a task for ${functionName}`, request);
    },
  };
}
