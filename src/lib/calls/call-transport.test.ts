import { RING_TIMEOUT_MS } from '@domain/call';
import {
  advanceTime,
  createActiveFixture,
  createRingingFixture,
} from '@tests/support/call-fixture';

function disconnectBoth({ caller, callee }) {
  [caller, callee].forEach(({ device }) => device.connectivity.setOnline(false));
}

function failNegotiation({ caller, callee }) {
  caller.device.webRtc.connections[0].peerConnection.setRemoteDescription = () =>
    Promise.reject(new Error('Invalid SDP'));
  callee.calls.acceptCall();
}

describe.each(['caller', 'callee'])(
  'the %s releases the microphone and the audio session',
  (role) => {
    test.each([
      ['a decline', createRingingFixture, ({ callee }) => callee.calls.endCall()],
      ['a cancellation', createRingingFixture, ({ caller }) => caller.calls.endCall()],
      ['the ring timeout', createRingingFixture, () => advanceTime(RING_TIMEOUT_MS)],
      ['a hang-up by the caller', createActiveFixture, ({ caller }) => caller.calls.endCall()],
      ['a hang-up by the callee', createActiveFixture, ({ callee }) => callee.calls.endCall()],
      ['an outage', createActiveFixture, disconnectBoth],
      ['a failed negotiation', createRingingFixture, failNegotiation],
      ['sign-out', createActiveFixture, ({ caller }) => caller.client.application.auth.signOut()],
    ])('after %s', async (_name, createFixture, endCall) => {
      const fixture = await createFixture();
      const { webRtc, callAudio } = fixture[role].device;

      await endCall(fixture);
      await advanceTime(10_000);

      expect(webRtc.connections).toMatchObject([{ isClosed: true, isMicrophoneOpen: false }]);
      expect(callAudio.listRunningEffects()).toEqual([]);
    });
  },
);

test('releases a microphone that opens after the call has ended', async () => {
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
