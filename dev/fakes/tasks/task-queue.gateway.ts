import {
  createCloudTaskQueue,
  type TaskQueue,
} from '../../../functions/src/gateways/task-queue.gateway';
import { FUNCTIONS_REGION } from '../../endpoints';

const emulatorQueue = createCloudTaskQueue(() => FUNCTIONS_REGION);

/** The Tasks emulator ignores scheduleTime, so this enqueues each task when it is due. */
export const delayedTaskQueue: TaskQueue = {
  async enqueueTask(task) {
    setTimeout(
      () => void emulatorQueue.enqueueTask(task).catch(console.error),
      task.runAtMs - Date.now(),
    ).unref();
  },
};
