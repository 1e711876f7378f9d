import { GrpcStatus } from 'firebase-admin/firestore';

const TRANSIENT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.UNKNOWN,
];

// Firestore reports a transaction that it has already ended as INVALID_ARGUMENT.
const ENDED_TRANSACTION_PATTERN = /transaction (has expired|is invalid)/i;

/** Returns true if Firestore failed from contention, overload or a lost connection. */
export function isTransientError(error: unknown): boolean {
  const { code, message } = Object(error) as { code?: unknown; message?: unknown };
  return (
    TRANSIENT_STATUSES.includes(code) ||
    (code === GrpcStatus.INVALID_ARGUMENT && ENDED_TRANSACTION_PATTERN.test(String(message)))
  );
}
