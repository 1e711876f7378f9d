import { getFunctions } from 'firebase-admin/functions';

export interface Task {
  /** A task with the id of an earlier one is ignored. */
  id: string;
  functionName: string;
  data: object;
  runAtMs: number;
}

export interface TaskQueue {
  enqueueTask: (task: Task) => Promise<void>;
}

export function createCloudTaskQueue(getRegion: () => string): TaskQueue {
  return {
    async enqueueTask({ id, functionName, data, runAtMs }) {
      const queue = getFunctions().taskQueue(`locations/${getRegion()}/functions/${functionName}`);
      try {
        await queue.enqueue(data, { id, scheduleTime: new Date(runAtMs) });
      } catch (error) {
        if ((error as { code?: unknown }).code !== 'functions/task-already-exists') throw error;
      }
    },
  };
}
