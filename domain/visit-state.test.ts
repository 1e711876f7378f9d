import { type Visit, VISIT_LIMITS, visitDetailsSchema } from './visit';
import { canReviewVisit, isSchedulable, isUpcoming, listAllowedActions } from './visit-state';

const START_MS = 1_000;
const END_MS = 2_000;

const DETAILS = {
  job: 'Fix the sink',
  timeWindow: { startMs: START_MS, endMs: END_MS },
  address: 'B-12-3',
  point: null,
  priceText: '',
};

function createVisit(status: Visit['status']): Visit {
  return {
    ...DETAILS,
    id: 'visit-1',
    conversationId: 'customer_provider_provider',
    memberIds: ['customer', 'provider'],
    providerId: 'provider',
    customerId: 'customer',
    status,
    changedBy: 'customer',
    version: 1,
  };
}

test.each([
  ['requested', 'provider', START_MS - 1, ['confirm', 'reschedule', 'decline', 'cancel']],
  ['requested', 'customer', START_MS - 1, ['reschedule', 'cancel']],
  ['rescheduled', 'provider', START_MS, ['reschedule']],
  ['confirmed', 'provider', START_MS - 1, ['reschedule', 'cancel']],
  ['confirmed', 'provider', START_MS, []],
  ['declined', 'provider', START_MS - 1, []],
  ['cancelled', 'customer', START_MS - 1, []],
] as const)('a %s visit allows the %s at %i ms: %j', (status, userId, nowMs, expectedActions) => {
  expect(listAllowedActions(createVisit(status), userId, nowMs)).toEqual(expectedActions);
});

test.each([
  ['confirmed', END_MS - 1, true],
  ['confirmed', END_MS, false],
  ['requested', START_MS, false],
  ['cancelled', START_MS - 1, false],
] as const)('isUpcoming for a %s visit at %i ms is %s', (status, nowMs, expected) => {
  expect(isUpcoming(createVisit(status), nowMs)).toBe(expected);
});

test.each([
  ['customer', START_MS, true],
  ['customer', START_MS - 1, false],
  ['provider', START_MS, false],
])('canReviewVisit for the %s at %i ms is %s', (userId, nowMs, expected) => {
  expect(canReviewVisit(createVisit('confirmed'), userId, nowMs)).toBe(expected);
});

test.each([
  [0, false],
  [1, true],
  [VISIT_LIMITS.maxLeadTimeMs + 1, false],
])('isSchedulable %i ms before the start is %s', (leadTimeMs, expected) => {
  expect(isSchedulable(DETAILS.timeWindow, START_MS - leadTimeMs)).toBe(expected);
});

test('an address on several lines becomes one line', () => {
  const { address } = visitDetailsSchema.parse({ ...DETAILS, address: ' B-12-3,\n Jalan 2 ' });

  expect(address).toBe('B-12-3, Jalan 2');
});

test.each([
  ['an invisible job', { job: ' \u200B ' }],
  ['an end that is not after the start', { timeWindow: { startMs: END_MS, endMs: END_MS } }],
])('rejects details with %s', (_description, fields) => {
  expect(visitDetailsSchema.safeParse({ ...DETAILS, ...fields }).success).toBe(false);
});
