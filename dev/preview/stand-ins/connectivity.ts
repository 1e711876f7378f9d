import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';

import type { Connectivity } from '@/platform/connectivity/connectivity';

import { FAKES_URL } from '../../endpoints';

const PROBE_INTERVAL_MS = 2_000;

/**
 * The backend is on loopback, so navigator.onLine says nothing about it. The probe fails when the
 * backend stops, and in the "Offline" mode of the browser's developer tools.
 */
export function createConnectivity(): Connectivity {
  const events = createNanoEvents<{ change: (isOnline: boolean) => void }>();
  let isOnline = true;

  async function probeBackend(): Promise<void> {
    const isReachable = await fetch(`${FAKES_URL}/health`).then(Boolean, () => false);
    if (isReachable === isOnline) return;
    isOnline = isReachable;
    events.emit('change', isOnline);
  }

  // The mutex keeps the results in order.
  const mutex = new Mutex();
  const scheduleProbe = (): void => void mutex.runExclusive(probeBackend);
  setInterval(scheduleProbe, PROBE_INTERVAL_MS);
  addEventListener('online', scheduleProbe);
  addEventListener('offline', scheduleProbe);
  scheduleProbe();

  return { isOnline: () => isOnline, subscribe: (listener) => events.on('change', listener) };
}
