import { randomUUID } from 'node:crypto';

import { RING_TIMEOUT_MS } from '@domain/call';
import { createCallPartiesFixture, createRingingFixture } from '@tests/support/call-handlers';
import { createHandlerContext, createIsolatedContext } from '@tests/support/handler-context';

import { createUser } from '../../dev/seed/factories';
import { finishDeletion } from '../../functions/src/account/delete-account';
import { notifyCallee } from '../../functions/src/calls/notify-callee';
import { expireRingingCall } from '../../functions/src/calls/ring-timeout';
import { startCall } from '../../functions/src/calls/start-call';
import { getMembershipRef } from '../../functions/src/chat/membership-ref';
import { refreshSummary } from '../../functions/src/chat/refresh-summary';
import { registerDeviceToken } from '../../functions/src/notifications/device-tokens';
import { shouldNotify } from '../../functions/src/notifications/message-text';

describe('createCall', () => {
  test('returns the same call for a repeated request', async () => {
    const { caller, callee, call, placeCall } = await createRingingFixture();

    expect(await placeCall(caller, callee, call.id)).toEqual(call);
  });

  test.concurrent('gives two users who call each other at once the same call', async () => {
    const { caller, callee, placeCall } = await createCallPartiesFixture(createIsolatedContext());

    const calls = await Promise.all([placeCall(caller, callee), placeCall(callee, caller)]);

    expect(calls[0].id).toBe(calls[1].id);
  });

  test.each([
    ['callee', 'caller'],
    ['caller', 'callee'],
  ])('rejects a call if the %s has blocked the %s', async (role, blockedRole) => {
    const fixture = await createCallPartiesFixture();
    await fixture.blockUser(fixture[role], fixture[blockedRole]);

    await expect(fixture.placeCall()).rejects.toMatchObject({ code: 'recipient-unavailable' });
  });

  test('rejects a call to a deleted account in an existing conversation', async () => {
    const { context, callee, placeCall } = await createRingingFixture();
    await context.firestore.doc(`users/${callee.userId}`).update({ status: 'deleted' });

    await expect(placeCall()).rejects.toMatchObject({ code: 'recipient-unavailable' });
  });

  test('rejects a call to oneself', async () => {
    const { caller, placeCall } = await createCallPartiesFixture();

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

describe('the ring timeout', () => {
  test('that startCall schedules marks the call missed', async () => {
    const { context, caller, callee, listEntries } = await createCallPartiesFixture();
    const enqueueTask = jest.fn();
    context.gateways.taskQueue = { enqueueTask };
    await startCall(
      context,
      { callId: randomUUID(), peerId: callee.userId, providerId: null },
      caller,
    );
    const [{ runAtMs, data }] = enqueueTask.mock.lastCall;

    context.setClock(runAtMs);
    await expireRingingCall(context, data.callId);

    expect(await listEntries()).toMatchObject([{ outcome: 'missed' }]);
  });

  test('ignores a call that was never created', async () => {
    await expect(expireRingingCall(createHandlerContext(), randomUUID())).resolves.toBeUndefined();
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

  test.concurrent(
    'at the deadline, concurrently with the task, leaves one missed entry',
    async () => {
      const { context, call, answerAs, listEntries } =
        await createRingingFixture(createIsolatedContext());
      context.advanceClock(RING_TIMEOUT_MS);

      const [result] = await Promise.all([answerAs(), expireRingingCall(context, call.id)]);

      expect(result).toEqual({ endReason: 'no-answer' });
      expect(await listEntries()).toMatchObject([{ outcome: 'missed' }]);
    },
  );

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

  test.concurrent('from both parties at once writes one entry with the duration', async () => {
    const { context, caller, callee, answerAs, endAs, listEntries } =
      await createRingingFixture(createIsolatedContext());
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

test("account deletion removes the caller's name from a call that is still active", async () => {
  const { context, caller, answerAs, fetchCall } = await createRingingFixture();
  await answerAs();

  await finishDeletion(context, caller.userId);

  expect(await fetchCall()).toMatchObject({ state: 'ended', caller: null });
});
