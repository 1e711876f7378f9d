import { setTimeout as delay } from 'node:timers/promises';

import { RING_TIMEOUT_MS } from '@domain/call';
import { getRingDeadlineMs } from '@domain/call-state';
import { SECOND_MS } from '@domain/time';

import type { BackendContext } from '../shared/context';
import { applyCallEvent, getCallRef, parseCall } from './call-logs';

export const RING_TIMEOUT_FUNCTION_NAME = 'expireRingingCall';
const POLL_INTERVAL_MS = SECOND_MS;

export interface RingTimeoutTask {
  callId: string;
}

/** Schedules the timeout of a call that starts now. The task ignores a call that does not exist. */
export function scheduleRingTimeout(
  { gateways, getNowMs }: BackendContext,
  callId: string,
): Promise<void> {
  return gateways.taskQueue.enqueueTask({
    functionName: RING_TIMEOUT_FUNCTION_NAME,
    data: { callId } satisfies RingTimeoutTask,
    runAtMs: getNowMs() + RING_TIMEOUT_MS,
  });
}

/** Marks a call missed if it rings until its deadline. A task that arrives early waits for it. */
export async function expireRingingCall(context: BackendContext, callId: string): Promise<void> {
  const { firestore, getNowMs } = context;
  const callRef = getCallRef(firestore, callId);

  for (;;) {
    const snapshot = await callRef.get();
    if (snapshot.get('state') !== 'ringing') return;
    const remainingMs = getRingDeadlineMs(parseCall(snapshot)) - getNowMs();
    if (remainingMs <= 0) break;
    await delay(Math.min(remainingMs, POLL_INTERVAL_MS));
  }

  await firestore.runTransaction(async (transaction) => {
    const call = parseCall(await transaction.get(callRef));
    applyCallEvent(context, transaction, call, { type: 'ring-timeout' });
  });
}
