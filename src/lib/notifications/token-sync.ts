import { AppError } from '@domain/errors';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import pTimeout from 'p-timeout';

import type { DeviceServices } from '@/platform/services';

import type { Backend } from '../backend/backend';
import type { TaskScope } from '../tasks/task-scope';
import { createWorker, type RetryPolicy } from '../tasks/worker';
import { createPushGateway } from './push-gateway';

const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_POLICY: RetryPolicy = { getDelayMs: () => MINUTE_MS };

interface TokenSyncOptions {
  device: DeviceServices;
  backend: Backend;
  tasks: TaskScope;
  /** Returns the user whose notifications this device should receive, or null for none. */
  getRecipientId: () => string | null;
}

/** Returns a function that brings the server's record of this device's token up to date. */
export function createTokenSync(options: TokenSyncOptions): () => void {
  const { device, backend, tasks, getRecipientId } = options;
  const pushGateway = createPushGateway(device, backend);
  let registration: { userId: string; token: string } | null = null;

  async function syncToken(): Promise<void> {
    const userId = getRecipientId();
    if (userId === null) {
      registration = null;
      return pushGateway.unregister();
    }
    if (!device.connectivity.isOnline()) return;

    const deviceToken = await pTimeout(device.notifications.getToken(), {
      milliseconds: TOKEN_TIMEOUT_MS,
    }).catch((error: unknown) => {
      throw new AppError('unavailable', `getToken failed: ${String(error)}`);
    });
    if (getRecipientId() !== userId) return;
    if (registration?.userId === userId && registration.token === deviceToken.token) return;
    await pushGateway.register(deviceToken);
    registration = { userId, token: deviceToken.token };
  }

  return createWorker(tasks, syncToken, RETRY_POLICY);
}
