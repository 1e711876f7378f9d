import { randomUUID } from 'node:crypto';

import { callCallables, type EndReason, RING_TIMEOUT_MS } from '@domain/call';

import { createUser } from '../../dev/seed/factories';
import { answerCall } from '../../functions/src/calls/answer-call';
import { getCallRef, parseCall } from '../../functions/src/calls/call-logs';
import { createCall } from '../../functions/src/calls/create-call';
import { endCall } from '../../functions/src/calls/end-call';
import { notifyCallee } from '../../functions/src/calls/notify-callee';
import { expireRingingCall } from '../../functions/src/calls/ring-timeout';
import { getMembershipRef } from '../../functions/src/chat/membership-ref';
import { refreshSummary } from '../../functions/src/chat/refresh-summary';
import { registerDeviceToken } from '../../functions/src/notifications/device-tokens';
import { shouldNotify } from '../../functions/src/notifications/message-text';
import type { Caller } from '../../functions/src/shared/callable';
import { createHandlerContext } from '../support/handler-context';

async function createFixture() {
  const context = createHandlerContext();
  const { firestore } = context;
  const caller = await createUser(context, { displayName: 'Aisyah' });
  const callee = await createUser(context, { displayName: 'Wei Ling', language: 'zh' });
  return {
    context,
    caller,
    callee,
    placeCall: (from: Caller = caller, to: Caller = callee, callId: string = randomUUID()) =>
      createCall(context, { callId, peerId: to.userId, providerId: null }, from),
    blockUser: (user: Caller, blockedUser: Caller) =>
      firestore.doc(`users/${user.userId}/blockedUsers/${blockedUser.userId}`).set({}),
    listEntries: async () =>
      (await firestore.collection('messages').get()).docs.map((entry) => entry.data()),
  };
}

async function createRingingFixture() {
  const fixture = await createFixture();
  const { context, callee } = fixture;
  const call = await fixture.placeCall();
  return {
    ...fixture,
    call,
    answerAs: (user: Caller = callee, answerId: string = randomUUID()) =>
      answerCall(context, { callId: call.id, answerId }, user),
    endAs: (user: Caller, reason: EndReason, fields = {}) =>
      endCall(
        context,
        callCallables.endCall.input.parse({ callId: call.id, reason, ...fields }),
        user,
      ),
    fetchCall: async () => parseCall(await getCallRef(context.firestore, call.id).get()),
  };
}

describe('createCall', () => {
  test('returns the same call for a repeated request', async () => {
    const { caller, callee, call, placeCall } = await createRingingFixture();

    expect(await placeCall(caller, callee, call.id)).toEqual(call);
  });

  test('gives two users who call each other at once the same call', async () => {
    const { caller, callee, placeCall } = await createFixture();

    const calls = await Promise.all([placeCall(caller, callee), placeCall(callee, caller)]);

    expect(calls[0].id).toBe(calls[1].id);
  });

  test.each([
    ['callee', 'caller'],
    ['caller', 'callee'],
  ])('rejects a call if the %s has blocked the %s', async (role, blockedRole) => {
    const fixture = await createFixture();
    await fixture.blockUser(fixture[role], fixture[blockedRole]);

    await expect(fixture.placeCall()).rejects.toMatchObject({ code: 'recipient-unavailable' });
  });

  test('rejects a call to a deleted account in an existing conversation', async () => {
    const { context, callee, placeCall } = await createRingingFixture();
    await context.firestore.doc(`users/${callee.userId}`).update({ status: 'deleted' });

    await expect(placeCall()).rejects.toMatchObject({ code: 'recipient-unavailable' });
  });

  test('rejects a call to oneself', async () => {
    const { caller, placeCall } = await createFixture();

    await expect(placeCall(caller, caller)).rejects.toMatchObject({ code: 'message-to-self' });
  });

  test.each(['caller', 'callee'])(
    'by the %s closes a call that both apps abandoned',
    async (role) => {
      const fixture = await createRingingFixture();
      await fixture.answerAs();
      const thirdParty = await createUser(fixture.context, { displayName: 'Arun' });

      await fixture.placeCall(fixture[role], thirdParty);

      expect(await fixture.listEntries()).toMatchObject([
        { outcome: 'ended', durationSeconds: null },
      ]);
    },
  );

  test('rings a user whose earlier call is still stored as active', async () => {
    const { context, callee, answerAs, placeCall } = await createRingingFixture();
    await answerAs();

    const call = await placeCall(await createUser(context, { displayName: 'Arun' }), callee);

    expect(call.state).toBe('ringing');
  });
});

describe('answerCall', () => {
  test('rejects the caller', async () => {
    const { caller, answerAs } = await createRingingFixture();

    await expect(answerAs(caller)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('accepts a repeated request', async () => {
    const { callee, answerAs } = await createRingingFixture();
    const answerId = randomUUID();
    await answerAs(callee, answerId);

    expect(await answerAs(callee, answerId)).toEqual({ endReason: null });
  });

  test('tells a second device that the call was answered elsewhere', async () => {
    const { answerAs } = await createRingingFixture();
    await answerAs();

    expect(await answerAs()).toEqual({ endReason: 'answered-elsewhere' });
  });

  test('rejects a callee who was blocked while the call rang', async () => {
    const { caller, callee, answerAs, blockUser } = await createRingingFixture();
    await blockUser(caller, callee);

    await expect(answerAs()).rejects.toMatchObject({ code: 'recipient-unavailable' });
  });

  test('at the deadline, concurrently with the task, leaves one missed entry', async () => {
    const { context, call, answerAs, listEntries } = await createRingingFixture();
    context.advanceClock(RING_TIMEOUT_MS);

    const [result] = await Promise.all([answerAs(), expireRingingCall(context, call.id)]);

    expect(result).toEqual({ endReason: 'no-answer' });
    expect(await listEntries()).toMatchObject([{ outcome: 'missed' }]);
  });

  test('just before the deadline is not undone by the task', async () => {
    const { context, call, answerAs, fetchCall } = await createRingingFixture();
    context.advanceClock(RING_TIMEOUT_MS - 1);
    await answerAs();

    context.advanceClock(1);
    await expireRingingCall(context, call.id);

    expect(await fetchCall()).toMatchObject({ state: 'active' });
  });
});

describe('endCall', () => {
  test('rejects a user who is not a party', async () => {
    const { context, endAs } = await createRingingFixture();
    const stranger = await createUser(context, { displayName: 'Arun' });

    await expect(endAs(stranger, 'hang-up')).rejects.toMatchObject({ code: 'not-found' });
  });

  test('from both parties at once writes one entry with the duration', async () => {
    const { context, caller, callee, answerAs, endAs, listEntries } = await createRingingFixture();
    await answerAs();
    context.advanceClock(135_000);

    await Promise.all(
      [caller, callee].map((user) => endAs(user, 'hang-up', { durationSeconds: 134 })),
    );

    expect(await listEntries()).toMatchObject([
      { kind: 'call', senderId: caller.userId, outcome: 'ended', durationSeconds: 134 },
    ]);
  });

  test('from the device that answered ends the call', async () => {
    const { callee, answerAs, endAs, fetchCall } = await createRingingFixture();
    const answerId = randomUUID();
    await answerAs(callee, answerId);

    await endAs(callee, 'connection-lost', { answerId });

    expect(await fetchCall()).toMatchObject({ state: 'ended' });
  });

  test('from a device whose answer came second leaves the call active', async () => {
    const { callee, answerAs, endAs, fetchCall } = await createRingingFixture();
    await answerAs();

    await endAs(callee, 'connection-lost', { answerId: randomUUID() });

    expect(await fetchCall()).toMatchObject({ state: 'active' });
  });

  test('removes the caller’s name and photo from the log', async () => {
    const { callee, endAs, fetchCall } = await createRingingFixture();

    await endAs(callee, 'declined');

    expect(await fetchCall()).toMatchObject({ state: 'declined', caller: null });
  });
});

describe.each([
  { reason: 'busy', isMissed: true },
  { reason: 'declined', isMissed: false },
] as const)('the entry of a call that ends as $reason', ({ reason, isMissed }) => {
  test(`${isMissed ? 'counts' : 'does not count'} as unread`, async () => {
    const { context, callee, call, endAs } = await createRingingFixture();
    await endAs(callee, reason);

    await refreshSummary(context.firestore, call.conversationId);

    const membershipRef = getMembershipRef(context.firestore, call.conversationId, callee.userId);
    expect((await membershipRef.get()).get('unreadCount')).toBe(isMissed ? 1 : 0);
  });

  test(`${isMissed ? 'sends a' : 'sends no'} notification`, async () => {
    const { callee, endAs, listEntries } = await createRingingFixture();

    await endAs(callee, reason);

    expect((await listEntries()).map(shouldNotify)).toEqual([isMissed]);
  });
});

test('the callee gets a high-priority notification that opens the call', async () => {
  const { context, callee, call } = await createRingingFixture();
  const send = jest.fn().mockResolvedValue({ invalidTokens: [] });
  context.gateways.push = { send };
  await registerDeviceToken(context, { token: 'token', platform: 'ios' }, callee);

  await notifyCallee(context, call.id);

  expect(send.mock.lastCall[1]).toMatchObject({
    title: 'Aisyah',
    body: '语音来电',
    priority: 'high',
    data: { userId: callee.userId, route: `/call?conversationId=${call.conversationId}` },
  });
});
