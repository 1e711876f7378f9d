import { type EpochMicros, toTimestampParts } from '@domain/time';
import { Timestamp } from 'firebase-admin/firestore';

export function toTimestamp(micros: EpochMicros): Timestamp {
  const { seconds, nanoseconds } = toTimestampParts(micros);
  return new Timestamp(seconds, nanoseconds);
}
