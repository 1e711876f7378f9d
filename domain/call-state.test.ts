import { type CallLog, type EndReason, RING_TIMEOUT_MS } from './call';
import { type CallEvent, getCallTransition } from './call-state';

const RINGING_CALL = {
  callerId: 'caller',
  calleeId: 'callee',
  state: 'ringing',
  startedAt: 0,
  answeredAt: null,
} as CallLog;
const ACTIVE_CALL: CallLog = { ...RINGING_CALL, state: 'active', answeredAt: 5_000_000 };

function createEndEvent(userId: string, reason: EndReason, durationSeconds = null): CallEvent {
  return { type: 'end', userId, reason, durationSeconds };
}

test.each([
  [RING_TIMEOUT_MS - 1, 'active'],
  [RING_TIMEOUT_MS, 'missed'],
])('an answer at %i ms makes the call %s', (nowMs, state) => {
  expect(getCallTransition(RINGING_CALL, { type: 'answer' }, nowMs)).toMatchObject({ state });
});

test('a ring timeout before the deadline changes nothing', () => {
  expect(getCallTransition(RINGING_CALL, { type: 'ring-timeout' }, RING_TIMEOUT_MS - 1)).toBeNull();
});

test.each([
  ['caller', 'cancelled', 'missed', 'cancelled'],
  ['caller', 'declined', 'missed', 'cancelled'],
  ['callee', 'declined', 'declined', 'declined'],
  ['callee', 'hang-up', 'declined', 'declined'],
  ['callee', 'busy', 'missed', 'busy'],
] as const)('the %s’s "%s" makes a ringing call %s', (userId, reason, state, endReason) => {
  const transition = getCallTransition(RINGING_CALL, createEndEvent(userId, reason), 1_000);

  expect(transition).toEqual({ state, endReason, durationSeconds: null });
});

test('a cancellation that is concurrent with the answer is a missed call', () => {
  const transition = getCallTransition(ACTIVE_CALL, createEndEvent('caller', 'cancelled'), 6_000);

  expect(transition).toMatchObject({ state: 'missed', endReason: 'cancelled' });
});

test.each(['declined', 'busy', 'no-answer'] as const)(
  '"%s" from the callee’s other device leaves the call active',
  (reason) => {
    expect(getCallTransition(ACTIVE_CALL, createEndEvent('callee', reason), 6_000)).toBeNull();
  },
);

test('a reported duration is limited to the time since the answer', () => {
  const event = createEndEvent('caller', 'hang-up', 3_600);

  expect(getCallTransition(ACTIVE_CALL, event, 65_000)).toMatchObject({ durationSeconds: 60 });
});

test.each(['ended', 'missed', 'declined'] as const)('no event changes the state "%s"', (state) => {
  const events: CallEvent[] = [
    { type: 'answer' },
    { type: 'ring-timeout' },
    createEndEvent('caller', 'hang-up'),
  ];

  const transitions = events.map((event) =>
    getCallTransition({ ...RINGING_CALL, state }, event, 0),
  );

  expect(transitions).toEqual([null, null, null]);
});
