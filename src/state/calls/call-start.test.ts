import { AppError } from '@domain/errors';
import { observe } from '@legendapp/state';
import { advanceTime, createIdleFixture, createRingingFixture } from '@tests/support/call-fixture';
import { delay } from 'es-toolkit';

import { ANSWER_REQUEST_DELAY_MS } from '@/lib/calls/call-session';

describe('starting a call', () => {
  test('is refused while offline', async () => {
    const { caller, callee } = await createIdleFixture();
    caller.device.connectivity.setOnline(false);

    expect(() => caller.calls.startCall(callee.target)).toThrow('offline');
  });

  test('a cancellation waits for a slow startCall, so that the call stops ringing', async () => {
    const { server, caller, callee } = await createIdleFixture();
    server.callables.startCall = async (input, userId) => {
      await delay(1_000);
      return server.calls.callables.startCall(input, userId);
    };

    caller.calls.startCall(callee.target);
    await advanceTime();
    caller.calls.endCall();
    await advanceTime(1_000);

    expect(server.calls.callLogs.listDocuments()).toMatchObject([{ endReason: 'cancelled' }]);
  });

  test('a call that the server creates after the request failed stops ringing', async () => {
    const { server, caller, callee } = await createIdleFixture();
    server.callables.startCall = (input, userId) => {
      setTimeout(() => server.calls.callables.startCall(input, userId), 4_000);
      throw new AppError('unavailable', 'The connection broke');
    };

    caller.calls.startCall(callee.target);
    await advanceTime(7_000);

    expect(server.calls.callLogs.listDocuments()).toMatchObject([{ endReason: 'cancelled' }]);
  });

  test('a redial does not wait for a call that never reached the server', async () => {
    const { caller, callee } = await createIdleFixture();
    caller.client.connection.injectFaults('startCall', 'request-lost');
    caller.calls.startCall(callee.target);
    await advanceTime();

    caller.calls.startCall(callee.target);
    await advanceTime();

    expect(caller.getPhase()).toBe('ringing');
  });

  test('the retry of an unsent decline does not end a call back', async () => {
    const { caller, callee, listPhases } = await createRingingFixture();
    callee.client.connection.injectFaults('endCall', 'request-lost', 'request-lost');
    callee.calls.endCall();
    await advanceTime(1_000);

    callee.calls.startCall(caller.target);
    await advanceTime(10_000);

    expect(listPhases()).toEqual(['active', 'active']);
  });

  test('notifies an observer of hasLiveCall', async () => {
    const { caller, callee } = await createIdleFixture();
    const observedValues = [];
    observe(() => observedValues.push(callee.calls.hasLiveCall()));

    caller.calls.startCall(callee.target);
    await advanceTime();

    expect(observedValues).toEqual([false, true]);
  });

  test('two users who call each other at once are connected in one call', async () => {
    const { server, caller, callee } = await createIdleFixture();

    caller.calls.startCall(callee.target);
    callee.calls.startCall(caller.target);
    await advanceTime(ANSWER_REQUEST_DELAY_MS);

    expect([caller.getPhase(), callee.getPhase()]).toEqual(['active', 'active']);
    expect(server.calls.callLogs.listDocuments()).toMatchObject([{ state: 'active' }]);
  });

  test('a mute that precedes the opening of the microphone applies to it', async () => {
    const { caller, callee } = await createIdleFixture();

    caller.calls.startCall(callee.target);
    caller.calls.setMuted(true);
    await advanceTime();

    expect(caller.device.webRtc.connections).toMatchObject([{ isMuted: true }]);
  });
});

describe('a call that the server refuses', () => {
  async function startRefusedCall() {
    const { server, caller, callee } = await createIdleFixture();
    server.callables.startCall = () => {
      throw new AppError('recipient-unavailable', 'peerId has blocked the caller');
    };
    caller.calls.startCall(callee.target);
    await advanceTime();
    return caller;
  }

  test("ends with the server's error code", async () => {
    const caller = await startRefusedCall();

    expect(caller.calls.getCall()?.ending).toMatchObject({ errorCode: 'recipient-unavailable' });
  });

  test('opens no audio connection', async () => {
    const caller = await startRefusedCall();

    expect(caller.device.webRtc.connections).toEqual([]);
  });

  test('sends no endCall', async () => {
    const caller = await startRefusedCall();

    expect(caller.client.connection.listRequests('endCall')).toEqual([]);
  });
});
