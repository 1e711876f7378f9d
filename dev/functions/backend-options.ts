import type { BackendOptions } from '../../functions/src/shared/context';
import { FUNCTIONS_REGION } from '../endpoints';
import { createFakeObjectStore } from '../fakes/object-store/object-store.gateway';
import { fakePushSender } from '../fakes/push/push.gateway';
import { fakeSmsGateway } from '../fakes/sms/sms.gateway';
import { delayedTaskQueue } from '../fakes/tasks/task-queue.gateway';
import { directTurnGateway } from '../fakes/turn/turn.gateway';

export const DEV_BACKEND_OPTIONS: BackendOptions = {
  region: FUNCTIONS_REGION,
  gateways: {
    push: fakePushSender,
    objectStore: createFakeObjectStore(),
    sms: fakeSmsGateway,
    taskQueue: delayedTaskQueue,
    turn: directTurnGateway,
  },
  secrets: { getCodeHashKey: () => 'development-code-hash-key', bindings: {} },
};
