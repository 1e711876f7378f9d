import { MINUTE_MS, SECOND_MS } from '@domain/time';

export const MAX_BACKOFF_MS = MINUTE_MS;

/** Returns the delay before a retry: one second at first, and twice as long after each failure. */
export function computeBackoffMs(earlierFailureCount: number): number {
  return Math.min(SECOND_MS * 2 ** earlierFailureCount, MAX_BACKOFF_MS);
}
