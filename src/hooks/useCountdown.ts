import { SECOND_MS } from '@domain/time';
import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until the device time `endMs`, and 0 after it. */
export function useCountdown(endMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(Math.ceil((endMs - Date.now()) / SECOND_MS), 0),
  );
}
