import { AppError } from '@domain/errors';
import { type EpochMicros, SECOND_MS, toTimestampParts } from '@domain/time';
import {
  type Firestore,
  type FirestoreError,
  getDocsFromServer,
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  runTransaction,
  Timestamp,
  type Transaction,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type { z } from 'zod';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';
import type { Unsubscribe } from '@/platform/subscription';

import type { Observer } from './listener';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** A missing index or an invalid request. No retry can succeed. */
const DEFECT_CODES: FirestoreError['code'][] = ['failed-precondition', 'invalid-argument'];

/**
 * Rejects with "permission-denied" if the rules denied `request`, and with "unavailable" if a retry
 * can succeed. The error of a defect is left as it is, so that callers report it.
 */
export async function awaitRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
  } catch (error) {
    const { code, message } = error as FirestoreError;
    if (DEFECT_CODES.includes(code)) throw error;
    throw new AppError(code === 'permission-denied' ? code : 'unavailable', message);
  }
}

/**
 * Sends writes once. `setDoc` would wait indefinitely while offline and replay from its own queue,
 * whereas a write-only transaction fails and leaves the retry to the caller.
 */
export function commitWrites(
  firestore: Firestore,
  addWrites: (transaction: Transaction) => void,
): Promise<void> {
  return awaitRequest(
    runTransaction(
      firestore,
      async (transaction) => {
        addWrites(transaction);
      },
      { maxAttempts: 1 },
    ),
  );
}

/** Rejects while offline, where `getDocs` would resolve with an empty cached result. */
export async function fetchDocuments(query: Query): Promise<QueryDocumentSnapshot[]> {
  return (await awaitRequest(getDocsFromServer(query))).docs;
}

/** Emits the complete result of `query` each time that the server changes it. */
export function subscribeToDocuments<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  crashReporter: CrashReporter,
  observer: Observer<Value[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      // While offline, the SDK's empty cache reports that there are no documents.
      if (!metadata.fromCache) observer.next(parseDocuments(docs, schema, crashReporter));
    },
    observer.error,
  );
}

/** Parses each document with its id. A malformed one is reported and skipped. */
export function parseDocuments<Value>(
  documents: QueryDocumentSnapshot[],
  schema: z.ZodType<Value>,
  crashReporter: CrashReporter,
): Value[] {
  return documents.flatMap((document) => {
    const result = schema.safeParse({ ...document.data(), id: document.id });
    if (result.success) return [result.data];
    const fields = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
    crashReporter.recordError(new Error(`${document.ref.path} has invalid fields: ${fields}`));
    return [];
  });
}

export function toTimestamp(micros: EpochMicros): Timestamp {
  const { seconds, nanoseconds } = toTimestampParts(micros);
  return new Timestamp(seconds, nanoseconds);
}
