import { RING_TIMEOUT_MS } from '@domain/call';
import {
  advanceTime,
  createActiveFixture,
  createRingingFixture,
} from '@tests/support/call-fixture';
import { delay } from 'es-toolkit';

import { ANSWER_REQUEST_DELAY_MS } from '@/lib/calls/call-session';

describe('while ringing', () => {
  test('the caller hears ringback', async () => {
    const { caller } = await createRingingFixture();

    expect(caller.device.callAudio.listRunningEffects()).toEqual(['voiceSession', 'ringback']);
  });

  test('the callee hears the ringtone', async () => {
    const { callee } = await createRingingFixture();

    expect(callee.device.callAudio.listRunningEffects()).toEqual(['ringtone']);
  });

  test('the callee opens no microphone', async () => {
    const { callee } = await createRingingFixture();

    expect(callee.device.webRtc.isMicrophoneOpen()).toBe(false);
  });

  test('the callee sends no signaling message', async () => {
    const { callee } = await createRingingFixture();

    expect(callee.client.connection.listRequests('createSignalingMessage')).toEqual([]);
  });

  test('the callee applies the offer, but no local description or candidate', async () => {
    const { callee } = await createRingingFixture();

    expect(callee.device.webRtc.connections).toMatchObject([
      { generations: { remote: 1, local: 0, candidate: 0 } },
    ]);
  });

  test('the callee requests no ICE restart after an outage', async () => {
    const { callee } = await createRingingFixture();

    callee.device.connectivity.setOnline(false);
    callee.device.connectivity.setOnline(true);
    await advanceTime();

    expect(callee.client.connection.listRequests('createSignalingMessage')).toEqual([]);
  });

  describe.each([
    { role: 'callee', reason: 'declined', outcome: 'declined' },
    { role: 'caller', reason: 'cancelled', outcome: 'missed' },
  ])('an end by the $role', ({ role, reason, outcome }) => {
    test(`is "${reason}" on both sides`, async () => {
      const fixture = await createRingingFixture();

      fixture[role].calls.endCall();
      await advanceTime();

      expect([fixture.caller.getEndReason(), fixture.callee.getEndReason()]).toEqual([
        reason,
        reason,
      ]);
    });

    test(`adds a "${outcome}" entry`, async () => {
      const fixture = await createRingingFixture();

      fixture[role].calls.endCall();
      await advanceTime();

      expect(fixture.listEntries()).toMatchObject([{ outcome }]);
    });
  });

  test('both devices stop after 45 seconds without a message from the server', async () => {
    const { caller, callee } = await createRingingFixture();
    [caller, callee].forEach(({ device }) => device.connectivity.setOnline(false));

    await advanceTime(RING_TIMEOUT_MS);

    expect([caller.getEndReason(), callee.getEndReason()]).toEqual(['no-answer', 'no-answer']);
  });

  test('an answer that reaches the server just before the deadline connects', async () => {
    const { caller, callee } = await createRingingFixture();
    await advanceTime(RING_TIMEOUT_MS - ANSWER_REQUEST_DELAY_MS - 1);

    callee.calls.acceptCall();
    await advanceTime(1_000);

    expect([caller.getPhase(), callee.getPhase()]).toEqual(['active', 'active']);
  });

  describe('an answer that reaches the server after the deadline', () => {
    async function acceptAfterDeadline() {
      const { caller, callee, listEntries } = await createRingingFixture();
      await advanceTime(RING_TIMEOUT_MS - ANSWER_REQUEST_DELAY_MS - 1);
      callee.client.connection.injectFaults('answerCall', 'request-lost');
      callee.calls.acceptCall();
      await advanceTime(1_000);
      return { caller, callee, listEntries };
    }

    test('is "no-answer" on both sides', async () => {
      const { caller, callee } = await acceptAfterDeadline();

      expect([caller.getEndReason(), callee.getEndReason()]).toEqual(['no-answer', 'no-answer']);
    });

    test('adds a "missed" entry', async () => {
      const { listEntries } = await acceptAfterDeadline();

      expect(listEntries()).toMatchObject([{ outcome: 'missed' }]);
    });
  });

  test('the call rings again after the callee’s app restarts', async () => {
    const { callee } = await createRingingFixture();

    await callee.client.restart();
    await advanceTime();

    expect(callee.getPhase()).toBe('incoming');
  });
});

describe('in an answered call', () => {
  test('the voice session is the only audio on both sides', async () => {
    const { caller, callee } = await createActiveFixture();

    expect(caller.device.callAudio.listRunningEffects()).toEqual(['voiceSession']);
    expect(callee.device.callAudio.listRunningEffects()).toEqual(['voiceSession']);
  });

  test.each(['caller', 'callee'])('the %s sends its microphone', async (role) => {
    const fixture = await createActiveFixture();

    expect(fixture[role].device.webRtc.connections).toMatchObject([
      { isMicrophoneOpen: true, isMuted: false, transceiver: { direction: 'sendrecv' } },
    ]);
  });

  test('the callee’s other device stops ringing', async () => {
    const { secondDevice } = await createActiveFixture();

    expect(secondDevice.getEndReason()).toBe('answered-elsewhere');
  });

  test('a late accept on the callee’s other device does not end the call', async () => {
    const { caller, callee, secondDevice } = await createRingingFixture();
    secondDevice.client.connection.stallListeners();
    callee.calls.acceptCall();
    await advanceTime();

    secondDevice.calls.acceptCall();
    await advanceTime(30_000);

    expect([caller.getPhase(), secondDevice.getPhase()]).toEqual(['active', undefined]);
  });

  test('an accept on the callee’s offline device does not end the call later', async () => {
    const { callee, secondDevice, listPhases } = await createRingingFixture();
    secondDevice.device.connectivity.setOnline(false);
    secondDevice.calls.acceptCall();
    callee.calls.acceptCall();
    await advanceTime(30_000);

    secondDevice.device.connectivity.setOnline(true);
    await advanceTime();

    expect(listPhases()).toEqual(['active', 'active']);
  });

  test('a redial waits for the slow endCall of the previous call', async () => {
    const { server, caller, callee } = await createActiveFixture();
    server.callables.endCall = async (input, userId) => {
      await delay(1_000);
      return server.calls.callables.endCall(input, userId);
    };
    caller.calls.endCall();

    caller.calls.startCall(callee.target);
    await advanceTime(1_000);

    const [previousCall, nextCall] = server.calls.callLogs.listDocuments();
    expect(nextCall.startedAt).toBeGreaterThanOrEqual(previousCall.endedAt);
  });

  test('signing out hangs up', async () => {
    const { caller, callee } = await createActiveFixture();

    await caller.client.application.auth.signOut();
    await advanceTime();

    expect(callee.getEndReason()).toBe('hang-up');
  });

  test('a second caller gets "busy"', async () => {
    const { caller, thirdParty } = await createActiveFixture();

    thirdParty.calls.startCall(caller.target);
    await advanceTime();

    expect(thirdParty.getEndReason()).toBe('busy');
  });

  test('a second caller does not interrupt the call', async () => {
    const { caller, thirdParty } = await createActiveFixture();

    thirdParty.calls.startCall(caller.target);
    await advanceTime();

    expect(caller.getPhase()).toBe('active');
  });

  test('a hang-up shows the duration to the peer', async () => {
    const { caller, callee } = await createActiveFixture();
    await advanceTime(134_000);

    callee.calls.endCall();
    await advanceTime();

    expect(caller.calls.getCall()).toMatchObject({ phase: 'ended', durationSeconds: 134 });
  });

  test('a hang-up adds an entry with the duration', async () => {
    const { callee, listEntries } = await createActiveFixture();
    await advanceTime(134_000);

    callee.calls.endCall();
    await advanceTime();

    expect(listEntries()).toMatchObject([{ outcome: 'ended', durationSeconds: 134 }]);
  });
});

test.each([
  { outcome: 'missed', createFixture: createRingingFixture, role: 'caller', unreadCount: 1 },
  { outcome: 'declined', createFixture: createRingingFixture, role: 'callee', unreadCount: 0 },
  { outcome: 'answered', createFixture: createActiveFixture, role: 'caller', unreadCount: 0 },
])('the entry of a call that was $outcome adds $unreadCount unread', async (testCase) => {
  const fixture = await testCase.createFixture();
  const { conversationId } = fixture.callee.calls.getCall()!.membership;

  fixture[testCase.role].calls.endCall();
  await advanceTime();

  expect(fixture.callee.client.session.chats.getConversation(conversationId)).toMatchObject({
    lastMessage: { content: { kind: 'call' } },
    unreadCount: testCase.unreadCount,
  });
});
