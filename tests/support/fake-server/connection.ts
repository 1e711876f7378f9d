import { AppError } from '@domain/errors';
import { noop } from 'es-toolkit/function';

import type { Connectivity } from '@/platform/connectivity/connectivity';

type Fault = 'request-lost' | 'request-stalled' | 'response-lost';

export type FakeConnection = ReturnType<typeof createFakeConnection>;

/** One device's link to the fake server, with the faults that a mobile network has. */
export function createFakeConnection(connectivity: Connectivity) {
  const faults = new Map<string, Fault[]>();
  const requests: { name: string; input: unknown }[] = [];
  const pendingDeliveries: (() => void)[] = [];
  let areListenersStalled = false;

  function flushDeliveries() {
    if (areListenersStalled || !connectivity.isOnline()) return;
    pendingDeliveries.splice(0).forEach((deliverValue) => deliverValue());
  }

  return {
    /** The user that Firebase Auth has stored on this device. */
    userId: null as string | null,
    /** The server time at which that user's ID token was issued. */
    tokenIssuedAt: 0,
    /** Lists the inputs of the requests named `name` that reached the server. */
    listRequests: (name: string) =>
      requests.filter((request) => request.name === name).map(({ input }) => input),
    /** Applies one fault to each of the next requests named `name`. */
    injectFaults: (name: string, ...nextFaults: Fault[]) => void faults.set(name, nextFaults),

    async sendRequest<Result>(
      name: string,
      input: unknown,
      handleRequest: () => Result,
    ): Promise<Awaited<Result>> {
      const fault = connectivity.isOnline() ? faults.get(name)?.shift() : 'request-lost';
      if (fault === 'request-lost') throw new AppError('unavailable', `${name}: ${fault}`);
      if (fault === 'request-stalled') return new Promise(noop);
      requests.push({ name, input });
      const result = await handleRequest();
      if (fault === 'response-lost') throw new AppError('unavailable', `${name}: ${fault}`);
      return result;
    },

    /** Starts a listener. Its values wait while the device is offline, until it reconnects. */
    openListener<Value>(
      onValue: (value: Value) => void,
      subscribe: (emitValue: (value: Value) => void) => () => void,
    ) {
      let isOpen = true;
      const unsubscribe = subscribe((value) => {
        pendingDeliveries.push(() => isOpen && onValue(value));
        void Promise.resolve().then(flushDeliveries);
      });
      return () => {
        isOpen = false;
        unsubscribe();
      };
    },

    /** Models a socket that the system closed silently while the app was suspended. */
    stallListeners() {
      areListenersStalled = true;
    },
    async reconnect() {
      areListenersStalled = false;
      flushDeliveries();
    },
  };
}
