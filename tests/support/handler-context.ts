import { randomUUID } from 'node:crypto';

import { BUNDLED_CATEGORIES } from '@domain/category';
import { memoize, retry } from 'es-toolkit';
import { getApps } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS } from '../../dev/endpoints';
import { createEmulatorContext } from '../../dev/functions/emulator-context';
import { enforceIndexes } from './index-enforcement';

// The emulator takes about 0.3 s to create a project, so the tests of one Jest worker share one.
const WORKER_PROJECT_ID = `demo-handlers-${process.pid}`;

/** Call this once, at the top level of a test file that creates handler contexts. */
export function registerHandlerHooks() {
  enforceIndexes();
  beforeEach(() => clearProject(WORKER_PROJECT_ID));
  afterAll(() => Promise.all(getApps().map((app) => getFirestore(app).terminate())));
}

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

const getProjectContext = memoize((projectId: string) => {
  const context = createEmulatorContext(projectId);
  retryExpiredTransactions(context.firestore);
  return context;
});

export async function clearProject(projectId: string) {
  const path = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const { ok, status } = await fetch(`http://${LOOPBACK_HOST}:${PORTS.firestore}/${path}`, {
    method: 'DELETE',
  });
  if (!ok) throw new Error(`Clearing projectId ${projectId} failed with status ${status}`);
}

/** A context on an empty emulator project that has no triggers, with a clock that a test sets. */
export function createHandlerContext(projectId = WORKER_PROJECT_ID) {
  const context = getProjectContext(projectId);
  let nowMs = Date.now();
  return {
    ...context,
    gateways: { ...context.gateways },
    getNowMs: () => nowMs,
    setClock: (timeMs: number) => void (nowMs = timeMs),
    advanceClock: (durationMs: number) => void (nowMs += durationMs),
  };
}

/**
 * A context for `test.concurrent`. Contending transactions wait two seconds for the emulator's lock
 * timeout, so such tests run together, each on its own project.
 */
export function createIsolatedContext() {
  return createHandlerContext(`demo-${randomUUID()}`);
}

export function createBlock({ firestore }, user, blockedUser) {
  const blockedUserId = blockedUser.userId;
  return firestore.doc(`users/${user.userId}/blockedUsers/${blockedUserId}`).set({ blockedUserId });
}

export function countFulfilled(results: PromiseSettledResult<unknown>[]) {
  return results.filter(({ status }) => status === 'fulfilled').length;
}

/** Writes one category, which is faster than `loadCategories`. */
export function seedCategory({ firestore }, categoryId = 'plumbing') {
  const category = BUNDLED_CATEGORIES.find(({ id }) => id === categoryId);
  return firestore.doc(`categories/${categoryId}`).set(category);
}
