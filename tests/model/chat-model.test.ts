import { MINUTE_MS, SECOND_MS } from '@domain/time';
import fc from 'fast-check';
import initSqlJs from 'sql.js';

import { SYNC_OVERLAP_MICROS } from '@/lib/sync/collection-sync';

import { assertInvariants } from './invariants';
import type { Mutation } from './model-client';
import { runSchedule } from './run-schedule';
import { NO_FAULT, scheduleArbitrary } from './schedule';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 50);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 2 * MINUTE_MS + RUN_COUNT * SECOND_MS;

function createProperty(mutation?: Mutation) {
  return fc.asyncProperty(scheduleArbitrary, async (schedule) =>
    assertInvariants(await runSchedule(schedule, mutation)),
  );
}

async function findFirstViolation(mutation: Mutation) {
  // This seed reaches a violation of either mutation within ten schedules.
  const options = { seed: 5, numRuns: 1_000, endOnFailure: true };
  return (await fc.check(createProperty(mutation), options)).errorInstance?.message;
}

beforeAll(async () => {
  // Loading SQLite needs the real timers.
  await initSqlJs();
  jest.useFakeTimers();
});

test(
  `the invariants hold in ${RUN_COUNT} schedules`,
  () => fc.assert(createProperty(), { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true }),
  TIMEOUT_MS,
);

test('an edit that timed out does not overwrite a later edit', async () => {
  const editAction = { type: 'edit', messageIndex: 0 };
  const outcome = await runSchedule({
    steps: [
      { clientIndex: 0, action: { type: 'send' }, pauseMs: SECOND_MS },
      { clientIndex: 0, action: editAction, pauseMs: SECOND_MS },
      { clientIndex: 0, action: editAction, pauseMs: SECOND_MS },
    ],
    // The requests are the message, its receipt and the first edit.
    requestFaults: [NO_FAULT, NO_FAULT, { ...NO_FAULT, requestDelayMs: 25 * SECOND_MS }],
    triggerRuns: [],
    snapshotDelaysMs: [],
  });

  expect(outcome.serverThread).toMatchObject([{ content: { body: 'Message 0, edit 2' } }]);
});

test('a device misses a commit without the sync overlap', async () => {
  const violation = await findFirstViolation(({ subscribeToMessages }) => ({
    subscribeToMessages: (userId, updatedAfter, observer) =>
      subscribeToMessages(userId, updatedAfter + SYNC_OVERLAP_MICROS, observer),
  }));

  expect(violation).toMatch(/no message is lost|each thread equals/);
});

test('a sent message is marked failed without the retry check', async () => {
  const violation = await findFirstViolation(() => ({ hasMessage: async () => false }));

  expect(violation).toContain('a message fails only if every attempt was lost');
});
