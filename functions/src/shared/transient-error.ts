import { GrpcStatus } from 'firebase-admin/firestore';

const TRANSIENT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

// Firestore reports a transaction that it has already ended as INVALID_ARGUMENT.
const ENDED_TRANSACTION_PATTERN = /transaction (has expired|is invalid)/i;

/** Returns true if Firestore failed from contention or overload, so that a retry can succeed. */
export function isTransientError(error: unknown): boolean {
  const { code, message } = Object(error) as { code?: unknown; message?: unknown };
  return (
    TRANSIENT_STATUSES.includes(code) ||
    (code === GrpcStatus.INVALID_ARGUMENT && ENDED_TRANSACTION_PATTERN.test(String(message)))
  );
}
