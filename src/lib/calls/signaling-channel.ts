import type { SignalingMessage } from '@domain/call';
import { getErrorCode } from '@domain/errors';

import { startListener } from '../backend/listener';
import type { SessionScope } from '../session/session-scope';
import { retryRequest } from './retry-request';

export type Signal = Pick<SignalingMessage, 'type' | 'payload'>;

/** Delivers each signal to the peer once and in order, across network outages. */
export interface SignalingChannel {
  sendSignal: (signal: Signal) => void;
  /** Signals that arrive before there is a listener are buffered. */
  setListener: (listener: (signal: Signal) => void) => void;
}

/** The channel closes when `scope.tasks` is disposed. */
export function openSignalingChannel(
  { userId, backend, tasks }: SessionScope,
  callId: string,
  peerId: string,
): SignalingChannel {
  const receivedSignals = new Map<number, Signal>();
  let sentCount = 0;
  let deliveredCount = 0;
  let listener: ((signal: Signal) => void) | null = null;

  function deliverSignals(): void {
    for (;;) {
      const signal = receivedSignals.get(deliveredCount);
      if (!signal || !listener) return;
      deliveredCount += 1;
      listener(signal);
    }
  }

  async function writeMessage(message: SignalingMessage): Promise<void> {
    try {
      await retryRequest(tasks, () => backend.calls.createSignalingMessage(callId, message));
    } catch (error) {
      // A denial means that an earlier attempt committed, or that the call has ended.
      if (getErrorCode(error) !== 'permission-denied') throw error;
    }
  }

  startListener<SignalingMessage[]>(tasks, {
    createSubscriber: () => (observer) =>
      backend.calls.subscribeToSignalingMessages({ callId, senderId: peerId }, observer),
    handleValue(messages) {
      messages.forEach((message) => receivedSignals.set(message.sequenceNumber, message));
      deliverSignals();
    },
  });

  return {
    sendSignal(signal) {
      const message = { ...signal, senderId: userId, sequenceNumber: sentCount };
      sentCount += 1;
      tasks.run(() => writeMessage(message));
    },
    setListener(nextListener) {
      listener = nextListener;
      deliverSignals();
    },
  };
}
