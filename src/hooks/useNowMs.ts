import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 5 * SECOND_MS;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the device time rounded down to the minute, and renders the caller when it changes. */
export function useNowMs(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}
