import type { Coordinates } from '@domain/geo';
import { SECOND_MS } from '@domain/time';
import { type Observable, observable } from '@legendapp/state';
import pTimeout from 'p-timeout';

import type { SessionScope } from '@/lib/session/session-scope';

import type { DeviceStatusStore } from '../application/device-status.store';

export const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

export interface LocationState {
  status: 'idle' | 'locating' | 'ready' | 'denied' | 'unavailable';
  position: Coordinates | null;
}

export interface LocationStore {
  state$: Observable<LocationState>;
  /** Requests the permission if necessary, and updates the position. Never rejects. */
  refreshPosition: () => Promise<void>;
}

export function createLocationStore(
  { device, tasks }: SessionScope,
  deviceStatus: DeviceStatusStore,
): LocationStore {
  const { location } = device;
  const state$ = observable<LocationState>({ status: 'idle', position: null });
  let latestRefresh = Promise.resolve();

  async function readLocation(): Promise<LocationState> {
    if (!(await location.requestPermission())) return { status: 'denied', position: null };
    const position = await pTimeout(location.getCurrentPosition(), {
      milliseconds: POSITION_TIMEOUT_MS,
    }).catch(() => location.getLastKnownPosition());
    return { status: position ? 'ready' : 'unavailable', position };
  }

  async function updateState(): Promise<void> {
    state$.status.set('locating');
    try {
      state$.set(await readLocation());
    } catch (error) {
      tasks.reportError(error);
      state$.set({ status: 'unavailable', position: null });
    }
  }

  function refreshPosition(): Promise<void> {
    if (state$.status.peek() !== 'locating') latestRefresh = updateState();
    return latestRefresh;
  }

  /** The user may have changed the permission or turned location on in the system settings. */
  async function recoverFromFailure(): Promise<void> {
    const hasFailed = ['denied', 'unavailable'].includes(state$.status.peek());
    if (hasFailed && (await location.hasPermission())) await refreshPosition();
  }

  tasks.onDispose(deviceStatus.onResume(() => tasks.run(recoverFromFailure)));

  return { state$, refreshPosition };
}
