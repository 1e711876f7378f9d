import { mediaDevices, permissions, RTCPeerConnection } from 'react-native-webrtc';

import { webRtc } from './webrtc.adapter';

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  permissions: { request: jest.fn() },
  RTCPeerConnection: jest.fn(),
}));

const CONFIGURATION = { iceServers: [], iceTransportPolicy: 'relay' as const };

function createFixture() {
  const track = { enabled: true, stop: jest.fn() };
  const stream = { getTracks: () => [track], release: jest.fn() };
  const nativeConnection = { connectionState: 'new', addTrack: jest.fn(), close: jest.fn() };
  const observer = { onCandidate: jest.fn(), onStateChange: jest.fn() };
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(stream);
  jest.mocked(RTCPeerConnection).mockImplementation(() => nativeConnection);
  const openConnection = () => webRtc.openAudioConnection(CONFIGURATION, observer);
  return { track, stream, nativeConnection, observer, openConnection };
}

test.each([true, false])('resolves to the permission result %s', async (isGranted) => {
  jest.mocked(permissions.request).mockResolvedValue(isGranted);

  expect(await webRtc.requestMicrophonePermission()).toBe(isGranted);
});

test('sends the microphone, and no camera, through the configured servers', async () => {
  const { track, stream, nativeConnection, openConnection } = createFixture();

  await openConnection();

  expect(mediaDevices.getUserMedia).toHaveBeenLastCalledWith({ audio: true });
  expect(RTCPeerConnection).toHaveBeenLastCalledWith(CONFIGURATION);
  expect(nativeConnection.addTrack).toHaveBeenCalledWith(track, stream);
});

test('reports each candidate but not the end of gathering', async () => {
  const { nativeConnection, observer, openConnection } = createFixture();
  await openConnection();

  nativeConnection.onicecandidate({ candidate: { sdpMid: '0' } });
  nativeConnection.onicecandidate({ candidate: null });

  expect(observer.onCandidate.mock.calls).toEqual([[{ sdpMid: '0' }]]);
});

test('reports the connection state', async () => {
  const { nativeConnection, observer, openConnection } = createFixture();
  await openConnection();

  nativeConnection.connectionState = 'disconnected';
  nativeConnection.onconnectionstatechange();

  expect(observer.onStateChange).toHaveBeenCalledWith('disconnected');
});

test('mutes by disabling the track', async () => {
  const { track, openConnection } = createFixture();

  (await openConnection()).setMuted(true);

  expect(track.enabled).toBe(false);
});

test('releases the microphone when it closes', async () => {
  const { stream, nativeConnection, openConnection } = createFixture();

  (await openConnection()).close();

  expect(nativeConnection.close).toHaveBeenCalled();
  expect(stream.release).toHaveBeenCalled();
});

test('releases the microphone if the connection cannot be created', async () => {
  const { stream, openConnection } = createFixture();
  jest.mocked(RTCPeerConnection).mockImplementation(() => {
    throw new Error('Failed to initialize PeerConnection');
  });

  await expect(openConnection()).rejects.toThrow('Failed to initialize');
  expect(stream.release).toHaveBeenCalled();
});
