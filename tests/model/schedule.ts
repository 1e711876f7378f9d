import { EDIT_WINDOW_MS } from '@domain/message-change';
import { DAY_MS } from '@domain/time';
import fc from 'fast-check';

/** Sync is correct only if a commit takes less time than its overlap. */
const MAX_COMMIT_DELAY_MS = 25_000;

type GeneratedValue<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const NO_FAULT = { requestDelayMs: 0, commitDelayMs: 0, responseDelayMs: 0, loss: null };

/** Is 0 in two of three values. The longest values exceed the client's request timeout. */
const faultDelayMsArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constant(0) },
  { weight: 1, arbitrary: fc.constantFrom(500, 4_000, 12_000, MAX_COMMIT_DELAY_MS) },
);

const requestFaultArbitrary = fc.record({
  requestDelayMs: faultDelayMsArbitrary,
  /** The time between a write's server timestamp and its commit. */
  commitDelayMs: fc.constantFrom(0, 0, 4_000, MAX_COMMIT_DELAY_MS),
  responseDelayMs: faultDelayMsArbitrary,
  loss: fc.constantFrom(null, null, null, 'request', 'response'),
});
export type RequestFault = GeneratedValue<typeof requestFaultArbitrary>;

/** The runs of the trigger of one event. Their delays reorder them with those of other events. */
const triggerRunsArbitrary = fc.array(
  fc.record({ startDelayMs: faultDelayMsArbitrary, writeDelayMs: faultDelayMsArbitrary }),
  { minLength: 1, maxLength: 3 },
);
export type TriggerRuns = GeneratedValue<typeof triggerRunsArbitrary>;

const durationMsArbitrary = fc.constantFrom(0, 30, 300, 3_000, 12_000, 40_000);

const actionArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.constant({ type: 'send' }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constantFrom('read', 'retry') }) },
  { weight: 1, arbitrary: fc.constant({ type: 'clearConversation' }) },
  {
    weight: 10,
    arbitrary: fc.record({
      type: fc.constantFrom('edit', 'edit', 'deleteForEveryone', 'deleteForMe', 'discard'),
      /** Counts from the newest message that allows the action. */
      messageIndex: fc.nat(2),
    }),
  },
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constantFrom('restart', 'restart', 'simulateOutage', 'simulateFullDisk'),
      durationMs: durationMsArbitrary,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('offsetClock'),
      offsetMs: fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS }),
    }),
  },
  { weight: 1, arbitrary: fc.constant({ type: 'advanceTime', durationMs: EDIT_WINDOW_MS }) },
);

const stepArbitrary = fc.record({
  clientIndex: fc.nat(1),
  action: actionArbitrary,
  pauseMs: durationMsArbitrary,
});
export type Step = GeneratedValue<typeof stepArbitrary>;

/** Each request, event and snapshot takes the next entry of its list, and has no fault after it. */
export const scheduleArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 24, size: 'max' }),
  requestFaults: fc.array(requestFaultArbitrary, { maxLength: 40, size: 'max' }),
  triggerRuns: fc.array(triggerRunsArbitrary, { maxLength: 20, size: 'max' }),
  snapshotDelaysMs: fc.array(faultDelayMsArbitrary, { maxLength: 40, size: 'max' }),
});
export type Schedule = GeneratedValue<typeof scheduleArbitrary>;
