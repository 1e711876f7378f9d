import { computeDistanceKm, type Coordinates } from '@domain/geo';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { type Observable, observable } from '@legendapp/state';
import pTimeout from 'p-timeout';

import type { SessionScope } from '@/lib/session/session-scope';

import type { DeviceStatusStore } from '../application/device-status.store';

export const POSITION_TIMEOUT_MS = 8 * SECOND_MS;
export const POSITION_TTL_MS = 5 * MINUTE_MS;

/** A smaller change is measurement noise, and would restart the directory's search. */
const MIN_AUTOMATIC_MOVEMENT_KM = 0.15;

/** A user who asks for the position, for example to place a pin, needs more precision. */
const MIN_REQUESTED_MOVEMENT_KM = 0.02;

export interface LocationState {
  status: 'idle' | 'locating' | 'ready' | 'denied' | 'unavailable';
  position: Coordinates | null;
}

export interface LocationStore {
  state$: Observable<LocationState>;
  /** True if the last measurement failed, so that the position may be hours old. */
  isPositionStale$: Observable<boolean>;
  /** Requests the permission if necessary, and updates the position. Never rejects. */
  refreshPosition: () => Promise<void>;
  /** Updates the position only if that needs no prompt. */
  refreshPositionIfPermitted: () => void;
}

export function createLocationStore(
  { device, tasks }: SessionScope,
  deviceStatus: DeviceStatusStore,
): LocationStore {
  const { location } = device;
  const state$ = observable<LocationState>({ status: 'idle', position: null });
  const isPositionStale$ = observable(false);
  let latestRefresh = Promise.resolve();
  let refreshedAtMs = 0;

  async function readLocation(canPrompt: boolean): Promise<LocationState> {
    if (canPrompt && !(await location.requestPermission())) {
      return { status: 'denied', position: null };
    }
    const measuredPosition = await pTimeout(location.getCurrentPosition({ canPrompt }), {
      milliseconds: POSITION_TIMEOUT_MS,
    }).catch(() => null);
    isPositionStale$.set(measuredPosition === null);
    const position = measuredPosition ?? (await location.getLastKnownPosition());

    const previousPosition = state$.position.peek();
    const minMovementKm = canPrompt ? MIN_REQUESTED_MOVEMENT_KM : MIN_AUTOMATIC_MOVEMENT_KM;
    if (
      previousPosition &&
      (position === null || computeDistanceKm(previousPosition, position) < minMovementKm)
    ) {
      return { status: 'ready', position: previousPosition };
    }
    return { status: position ? 'ready' : 'unavailable', position };
  }

  async function updateState(canPrompt: boolean): Promise<void> {
    state$.status.set('locating');
    refreshedAtMs = Date.now();
    try {
      state$.set(await readLocation(canPrompt));
    } catch (error) {
      tasks.reportError(error);
      state$.status.set(state$.position.peek() ? 'ready' : 'unavailable');
    }
  }

  function startRefresh({ canPrompt }: { canPrompt: boolean }): Promise<void> {
    if (state$.status.peek() !== 'locating') latestRefresh = updateState(canPrompt);
    return latestRefresh;
  }

  function refreshPositionIfPermitted(): void {
    tasks.run(async () => {
      if (await location.hasPermission()) await startRefresh({ canPrompt: false });
    });
  }

  /** The user may have travelled, or changed the permission in the system settings. */
  function handleResume(): void {
    const status = state$.status.peek();
    const isFresh = status === 'ready' && Date.now() - refreshedAtMs < POSITION_TTL_MS;
    if (status !== 'idle' && !isFresh) refreshPositionIfPermitted();
  }

  tasks.onDispose(deviceStatus.onResume(handleResume));

  return {
    state$,
    isPositionStale$,
    refreshPosition: () => startRefresh({ canPrompt: true }),
    refreshPositionIfPermitted,
  };
}
