import { RING_TIMEOUT_MS } from '@domain/call';
import {
  advanceTime,
  createActiveFixture,
  createRingingFixture,
} from '@tests/support/call-fixture';

describe('the microphone and the audio session are released', () => {
  test.each([
    ['a decline', createRingingFixture, ({ callee }) => callee.calls.endCall()],
    ['a cancellation', createRingingFixture, ({ caller }) => caller.calls.endCall()],
    ['the ring timeout', createRingingFixture, () => advanceTime(RING_TIMEOUT_MS)],
    ['a hang-up by the caller', createActiveFixture, ({ caller }) => caller.calls.endCall()],
    ['a hang-up by the callee', createActiveFixture, ({ callee }) => callee.calls.endCall()],
    ['an outage', createActiveFixture, ({ caller }) => caller.device.connectivity.setOnline(false)],
    ['sign-out', createActiveFixture, ({ caller }) => caller.client.application.auth.signOut()],
  ])('after %s', async (_name, createFixture, endCall) => {
    const fixture = await createFixture();
    const { webRtc, callAudio } = fixture.caller.device;

    await endCall(fixture);
    await advanceTime(10_000);

    expect(webRtc.connections).toMatchObject([{ isClosed: true, isMicrophoneOpen: false }]);
    expect(callAudio.listRunningEffects()).toEqual([]);
  });

  test('if the call ends while the microphone is opening', async () => {
    const { callee } = await createRingingFixture();
    const connection = callee.device.webRtc.connections[0]!;
    const { openMicrophone } = connection;
    connection.openMicrophone = () => {
      callee.calls.endCall();
      return openMicrophone();
    };

    callee.calls.acceptCall();
    await advanceTime();

    expect(connection).toMatchObject({ isClosed: true, isMicrophoneOpen: false });
  });

  test('on both sides if negotiation fails', async () => {
    const { caller, callee } = await createRingingFixture();
    caller.device.webRtc.connections[0]!.peerConnection.setRemoteDescription = () =>
      Promise.reject(new Error('Invalid SDP'));

    callee.calls.acceptCall();
    await advanceTime();

    expect(caller.device.webRtc.connections).toMatchObject([{ isClosed: true }]);
    expect(callee.device.webRtc.connections).toMatchObject([{ isClosed: true }]);
  });
});
