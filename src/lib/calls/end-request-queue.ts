import type { CallableInput } from '@domain/callables';
import { getErrorCode } from '@domain/errors';
import { SECOND_MS } from '@domain/time';
import { createNanoEvents } from 'nanoevents';

import type { SessionScope } from '../session/session-scope';
import { createPrefixedStorage } from '../storage/prefixed-storage';
import { createWorker } from '../tasks/worker';

const RETRY_DELAY_MS = 3 * SECOND_MS;

export type EndRequest = CallableInput<'endCall'>;

/** Tells the server that this device left a call, across network outages and app restarts. */
export interface EndRequestQueue {
  /** Stores a request that only the next launch sends, in case the app is killed in the call. */
  trackCall: (callId: string) => void;
  /** Removes the request of a call that the server has ended. */
  untrackCall: (callId: string) => void;
  /** Stores `request` at once, and sends it after `precondition` resolves. */
  enqueueRequest: (request: EndRequest, precondition?: Promise<unknown>) => void;
  hasRequest: (callId: string) => boolean;
  /** Resolves when no stored request remains. */
  waitUntilEmpty: () => Promise<void>;
}

export function startEndRequestQueue(scope: SessionScope): EndRequestQueue {
  const { backend, device, tasks, userStorage } = scope;
  const storage = createPrefixedStorage(userStorage, 'endCallRequests/');
  const queuedCallIds = new Set(storage.getAllKeys());
  const events = createNanoEvents<{ empty: () => void }>();
  const isEmpty = (): boolean => storage.getAllKeys().length === 0;

  function storeRequest(request: EndRequest): void {
    storage.set(request.callId, JSON.stringify(request));
  }

  function removeRequest(callId: string): void {
    queuedCallIds.delete(callId);
    storage.remove(callId);
    if (isEmpty()) events.emit('empty');
  }

  async function sendRequest(callId: string): Promise<void> {
    const requestJson = storage.getString(callId);
    try {
      if (requestJson) await backend.callFunction('endCall', JSON.parse(requestJson) as EndRequest);
      removeRequest(callId);
    } catch (error) {
      if (getErrorCode(error) !== 'unavailable') removeRequest(callId);
    }
  }

  const scheduleFlush = createWorker(tasks, async () => {
    if (!device.connectivity.isOnline()) return;
    const callIds = [...queuedCallIds];
    await Promise.all(callIds.map(sendRequest));
    if (callIds.some((callId) => queuedCallIds.has(callId))) {
      await tasks.delay(RETRY_DELAY_MS);
      scheduleFlush();
    }
  });

  tasks.onDispose(device.connectivity.subscribe(scheduleFlush));
  scheduleFlush();

  return {
    trackCall: (callId) => storeRequest({ callId, reason: 'connection-lost' }),
    untrackCall: removeRequest,
    enqueueRequest(request, precondition) {
      storeRequest(request);
      tasks.run(async () => {
        await precondition;
        queuedCallIds.add(request.callId);
        scheduleFlush();
      });
    },
    hasRequest: (callId) => queuedCallIds.has(callId),
    async waitUntilEmpty() {
      if (!isEmpty()) await new Promise<void>((resolve) => events.on('empty', resolve));
    },
  };
}
