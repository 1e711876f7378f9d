export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Microseconds since the Unix epoch: the full precision of a Firestore timestamp. */
export type EpochMicros = number;

export interface TimestampParts {
  seconds: number;
  nanoseconds: number;
}

export function toEpochMicros({ seconds, nanoseconds }: TimestampParts): EpochMicros {
  return seconds * 1_000_000 + Math.floor(nanoseconds / 1_000);
}

export function toTimestampParts(micros: EpochMicros): TimestampParts {
  return { seconds: Math.floor(micros / 1_000_000), nanoseconds: (micros % 1_000_000) * 1_000 };
}

export function toDate(micros: EpochMicros): Date {
  return new Date(micros / 1_000);
}

/** Returns 0 if the clock has moved back to before `startMs`. */
export function getElapsedSeconds(startMs: number): number {
  return Math.max(Math.floor((Date.now() - startMs) / SECOND_MS), 0);
}
