import { RING_TIMEOUT_MS } from '@domain/call';
import type { CallableInput } from '@domain/callables';
import { AppError, getErrorCode } from '@domain/errors';
import { SECOND_MS } from '@domain/time';
import { observable, when } from '@legendapp/state';
import { union, without } from 'es-toolkit/array';

import type { SessionScope } from '../session/session-scope';
import { createPrefixedStorage } from '../storage/prefixed-storage';
import { createWorker, type RetryPolicy } from '../tasks/worker';

const RETRY_POLICY: RetryPolicy = { getDelayMs: () => 3 * SECOND_MS };
const FLUSH_TIMEOUT_MS = 3 * SECOND_MS;

type EndRequest = CallableInput<'endCall'>;

/** Tells the server that this device left a call, across network outages and app restarts. */
export interface EndRequestQueue {
  /** Stores a request that only the next launch sends, in case the app is killed in the call. */
  storeFallbackRequest: (call: Pick<EndRequest, 'callId' | 'answerId'>) => void;
  removeRequest: (callId: string) => void;
  /** Stores `request` at once. When `shouldSend` resolves, sends or removes it. */
  enqueueRequest: (request: EndRequest, shouldSend?: Promise<boolean>) => void;
  isRequestQueued: (callId: string) => boolean;
  /** Resolves when the server has responded to each stored request, or after FLUSH_TIMEOUT_MS. */
  flushRequests: () => Promise<void>;
}

export function startEndRequestQueue(scope: SessionScope): EndRequestQueue {
  const { backend, device, tasks, userStorage } = scope;
  const storage = createPrefixedStorage(userStorage, 'endCallRequests/');
  const queuedAtMsByCallId = new Map(storage.getAllKeys().map((callId) => [callId, Date.now()]));
  const unacknowledgedCallIds$ = observable(storage.getAllKeys());

  function storeRequest(request: EndRequest): void {
    storage.set(request.callId, JSON.stringify(request));
    unacknowledgedCallIds$.set((callIds) => union(callIds, [request.callId]));
  }

  function markAcknowledged(callId: string): void {
    unacknowledgedCallIds$.set((callIds) => without(callIds, callId));
  }

  function removeRequest(callId: string): void {
    queuedAtMsByCallId.delete(callId);
    storage.remove(callId);
    markAcknowledged(callId);
  }

  async function sendRequest(callId: string, queuedAtMs: number): Promise<void> {
    const requestJson = storage.getString(callId);
    try {
      if (requestJson) await backend.callFunction('endCall', JSON.parse(requestJson) as EndRequest);
    } catch (error) {
      if (getErrorCode(error) === 'unavailable') return;
      markAcknowledged(callId);
      // A startCall whose connection broke can still create the call.
      if (getErrorCode(error) === 'not-found' && Date.now() - queuedAtMs < RING_TIMEOUT_MS) return;
    }
    removeRequest(callId);
  }

  async function sendQueuedRequests(): Promise<void> {
    if (!device.connectivity.isOnline()) return;
    await Promise.all(
      [...queuedAtMsByCallId].map(([callId, queuedAtMs]) => sendRequest(callId, queuedAtMs)),
    );
    if (queuedAtMsByCallId.size === 0) return;
    throw new AppError('unavailable', `${queuedAtMsByCallId.size} endCall requests remain queued`);
  }

  const scheduleSend = createWorker(tasks, sendQueuedRequests, RETRY_POLICY);
  tasks.onDispose(device.connectivity.subscribe(scheduleSend));
  scheduleSend();

  return {
    storeFallbackRequest(call) {
      // A call back to the caller joins a declined call that the server still has as ringing.
      queuedAtMsByCallId.delete(call.callId);
      storeRequest({ ...call, reason: 'connection-lost' });
    },
    removeRequest,
    enqueueRequest(request, shouldSend = Promise.resolve(true)) {
      storeRequest(request);
      tasks.run(async () => {
        if (!(await shouldSend)) return removeRequest(request.callId);
        queuedAtMsByCallId.set(request.callId, Date.now());
        scheduleSend();
      });
    },
    isRequestQueued: (callId) => queuedAtMsByCallId.has(callId),
    async flushRequests() {
      const isFlushed = (): boolean => unacknowledgedCallIds$.get().length === 0;
      if (isFlushed() || !device.connectivity.isOnline()) return;
      await Promise.race([when(isFlushed), tasks.delay(FLUSH_TIMEOUT_MS)]);
    },
  };
}
