import { retry } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_RETRIES = 10;

/**
 * Repeats a read followed by a write with a `lastUpdateTime` precondition until no other write
 * comes between them. Unlike a transaction, it holds no lock while it reads.
 */
export function retryOnConflict(readAndWrite: () => Promise<void>): Promise<void> {
  return retry(readAndWrite, {
    retries: MAX_RETRIES,
    shouldRetry: (error) => (error as { code?: unknown }).code === GrpcStatus.FAILED_PRECONDITION,
  });
}
