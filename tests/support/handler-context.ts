import { randomUUID } from 'node:crypto';

import { retry } from 'es-toolkit';
import { deleteApp, getApps } from 'firebase-admin/app';
import type { Firestore } from 'firebase-admin/firestore';

import { createEmulatorContext } from '../../dev/functions/emulator-context';

afterAll(() => Promise.all(getApps().map(deleteApp)));

/**
 * The SDK repeats a transaction that Firestore reports as expired. The emulator reports that
 * condition, after a lock timeout, with a message that the SDK does not recognize.
 */
function retryExpiredTransactions(firestore: Firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (...transactionArguments) =>
    retry(() => runTransaction(...transactionArguments), {
      retries: 4,
      shouldRetry: (error) => String(error).includes('Transaction is invalid or closed'),
    });
}

/** A context on an empty emulator project that has no triggers, with a clock that a test sets. */
export function createHandlerContext() {
  const context = createEmulatorContext(`demo-${randomUUID()}`);
  retryExpiredTransactions(context.firestore);
  let nowMs = Date.now();
  return {
    ...context,
    gateways: { ...context.gateways },
    getNowMs: () => nowMs,
    setClock: (timeMs: number) => void (nowMs = timeMs),
    advanceClock: (durationMs: number) => void (nowMs += durationMs),
  };
}

export function countFulfilled(results: PromiseSettledResult<unknown>[]) {
  return results.filter(({ status }) => status === 'fulfilled').length;
}
