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
  const sender = {
    track: null,
    replaceTrack: async (nextTrack) => void (sender.track = nextTrack),
  };
  const nativeConnection = { connectionState: 'new', getSenders: () => [sender], close: jest.fn() };
  const observer = { onCandidate: jest.fn(), onStateChange: jest.fn() };
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(stream);
  jest.mocked(RTCPeerConnection).mockImplementation(() => nativeConnection);
  const openConnection = () => webRtc.createAudioConnection(CONFIGURATION, observer);
  return { track, stream, sender, nativeConnection, observer, openConnection };
}

test.each([true, false])('resolves to the permission result %s', async (isGranted) => {
  jest.mocked(permissions.request).mockResolvedValue(isGranted);

  expect(await webRtc.requestMicrophonePermission()).toBe(isGranted);
});

test('passes the ICE configuration to the native connection', () => {
  createFixture().openConnection();

  expect(RTCPeerConnection).toHaveBeenLastCalledWith(expect.objectContaining(CONFIGURATION));
});

test('gathers candidates before it has a local description', () => {
  createFixture().openConnection();

  expect(jest.mocked(RTCPeerConnection).mock.lastCall[0].iceCandidatePoolSize).toBe(1);
});

test('captures audio and no video', async () => {
  await createFixture().openConnection().openMicrophone();

  expect(mediaDevices.getUserMedia).toHaveBeenLastCalledWith({ audio: true });
});

test('attaches the microphone track to the sender', async () => {
  const { track, sender, openConnection } = createFixture();

  await openConnection().openMicrophone();

  expect(sender.track).toBe(track);
});

test('reports each candidate but not the end of gathering', () => {
  const { nativeConnection, observer, openConnection } = createFixture();
  openConnection();

  nativeConnection.onicecandidate({ candidate: { sdpMid: '0' } });
  nativeConnection.onicecandidate({ candidate: null });

  expect(observer.onCandidate.mock.calls).toEqual([[{ sdpMid: '0' }]]);
});

test('reports the connection state', () => {
  const { nativeConnection, observer, openConnection } = createFixture();
  openConnection();

  nativeConnection.connectionState = 'disconnected';
  nativeConnection.onconnectionstatechange();

  expect(observer.onStateChange).toHaveBeenCalledWith('disconnected');
});

test('opens the microphone muted', async () => {
  const { track, openConnection } = createFixture();

  await openConnection().openMicrophone();

  expect(track.enabled).toBe(false);
});

test('unmutes by enabling the track', async () => {
  const { track, openConnection } = createFixture();

  (await openConnection().openMicrophone()).setMuted(false);

  expect(track.enabled).toBe(true);
});

test('releases the native audio source', async () => {
  const { stream, openConnection } = createFixture();

  (await openConnection().openMicrophone()).release();

  expect(stream.release).toHaveBeenCalled();
});

test('closes the native connection', () => {
  const { nativeConnection, openConnection } = createFixture();

  openConnection().close();

  expect(nativeConnection.close).toHaveBeenCalled();
});

test('releases the microphone if the sender does not accept the track', async () => {
  const { stream, sender, openConnection } = createFixture();
  sender.replaceTrack = async () => undefined;

  await expect(openConnection().openMicrophone()).rejects.toThrow('No sender');
  expect(stream.release).toHaveBeenCalled();
});
