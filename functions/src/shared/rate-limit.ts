import { AppError } from '@domain/errors';
import { SECOND_MS } from '@domain/time';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import type { BackendContext } from './context';

export interface RateLimit {
  limit: number;
  windowMs: number;
}

/**
 * Adds `cost` to the counter of `key` in the current fixed window, and throws "rate-limited" if
 * that exceeds the limit. Incrementing before reading holds the limit under parallel requests
 * without the lock contention of a transaction.
 */
export async function consumeRateLimit(
  { firestore, getNowMs }: BackendContext,
  key: string,
  { limit, windowMs }: RateLimit,
  cost = 1,
): Promise<void> {
  const nowMs = getNowMs();
  const windowEndMs = (Math.floor(nowMs / windowMs) + 1) * windowMs;
  const counterRef = firestore.collection('rateLimits').doc(`${key}_${windowEndMs}`);

  await counterRef.set(
    { count: FieldValue.increment(cost), expiresAt: Timestamp.fromMillis(windowEndMs) },
    { merge: true },
  );
  const counter = await counterRef.get();
  if (counter.get('count') <= limit) return;

  await counterRef.update({ count: FieldValue.increment(-cost) });
  throw new AppError('rate-limited', `Exceeded the limit of ${limit} per ${windowMs} ms`, {
    retryAfterSeconds: Math.ceil((windowEndMs - nowMs) / SECOND_MS),
  });
}
