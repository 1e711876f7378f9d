import { SECOND_MS } from '@domain/time';
import { retry } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_RETRIES = 10;
const INITIAL_BACKOFF_MS = 20;
const MAX_BACKOFF_MS = SECOND_MS;

/**
 * Repeats a read followed by a write with a `lastUpdateTime` precondition until no other write
 * comes between them. Unlike a transaction, it holds no lock while it reads.
 */
export function retryOnConflict(readAndWrite: () => Promise<void>): Promise<void> {
  return retry(readAndWrite, {
    retries: MAX_RETRIES,
    // Without jitter, the triggers of a burst of messages would conflict again on each retry.
    delay: (attemptIndex) =>
      Math.random() * Math.min(INITIAL_BACKOFF_MS * 2 ** attemptIndex, MAX_BACKOFF_MS),
    shouldRetry: (error) => (error as { code?: unknown }).code === GrpcStatus.FAILED_PRECONDITION,
  });
}
