import { sum } from 'es-toolkit';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

import { createCallAudio } from './call-audio.adapter';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `dekat:/${path}` }));
jest.mock('react-native-background-actions', () => ({ start: jest.fn(async () => {}) }));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  startRingback: jest.fn(),
  stopRingback: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  startProximitySensor: jest.fn(),
  stopProximitySensor: jest.fn(),
}));

const NOTIFICATION = { title: 'Ongoing call', body: 'Tap to return to the call' };
const crashReporter = { recordError: jest.fn() };
const callAudio = createCallAudio(crashReporter);

beforeEach(() => jest.clearAllMocks());

test('limits the ringtone to 45 seconds', () => {
  callAudio.startRingtone();

  const [, , , durationSeconds] = jest.mocked(InCallManager.startRingtone).mock.lastCall;
  expect(durationSeconds).toBe(45);
});

test('limits the vibration to 45 seconds', () => {
  callAudio.startRingtone();

  const [, vibrationPattern] = jest.mocked(InCallManager.startRingtone).mock.lastCall;
  expect(sum(vibrationPattern)).toBe(45_000);
});

test.each([
  ['ios', '_BUNDLE_'],
  ['android', '_DTMF_'],
] as const)('on %s, plays the ringback %s', (platform, ringback) => {
  jest.replaceProperty(Platform, 'OS', platform);

  callAudio.startRingback();

  expect(InCallManager.startRingback).toHaveBeenCalledWith(ringback);
});

test.each([
  ['startRingtone', 'stopRingtone'],
  ['startRingback', 'stopRingback'],
  ['startVoiceSession', 'stop'],
] as const)('%s returns a function that calls %s', (startMethod, stopMethod) => {
  const stopAudio = callAudio[startMethod](NOTIFICATION);

  stopAudio();

  expect(InCallManager[stopMethod]).toHaveBeenCalledTimes(1);
});

test('starts in the mode that uses the earpiece and the proximity sensor', () => {
  callAudio.startVoiceSession(NOTIFICATION);

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'audio' });
});

test('returns from the speaker to the default route, which may be a headset', () => {
  callAudio.setSpeakerOn(true);
  callAudio.setSpeakerOn(false);

  expect(jest.mocked(InCallManager.setForceSpeakerphoneOn).mock.calls).toEqual([[true], [null]]);
});

test.each([
  [true, 'stopProximitySensor'],
  [false, 'startProximitySensor'],
] as const)('on iOS, setSpeakerOn(%s) calls %s', (isSpeakerOn, sensorMethod) => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  callAudio.setSpeakerOn(isSpeakerOn);

  expect(InCallManager[sensorMethod]).toHaveBeenCalledTimes(1);
});

test('starts no foreground service on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  callAudio.startVoiceSession(NOTIFICATION);

  expect(BackgroundService.start).not.toHaveBeenCalled();
});

describe('the Android foreground service', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('has the microphone type', () => {
    callAudio.startVoiceSession(NOTIFICATION);

    const [, { foregroundServiceType }] = jest.mocked(BackgroundService.start).mock.lastCall;
    expect(foregroundServiceType).toEqual(['microphone']);
  });

  test('has a notification that opens the call', () => {
    callAudio.startVoiceSession(NOTIFICATION);

    expect(jest.mocked(BackgroundService.start).mock.lastCall[1]).toMatchObject({
      linkingURI: 'dekat://call',
      taskTitle: 'Ongoing call',
    });
  });

  test('runs its task until the voice session stops', async () => {
    const stopSession = callAudio.startVoiceSession(NOTIFICATION);
    const task = jest.mocked(BackgroundService.start).mock.lastCall[0]();
    expect(await Promise.race([task, 'running'])).toBe('running');

    stopSession();

    await expect(task).resolves.toBeUndefined();
  });

  test('reports a failure to start', async () => {
    const error = new Error('ForegroundServiceStartNotAllowedException');
    jest.mocked(BackgroundService.start).mockRejectedValueOnce(error);

    callAudio.startVoiceSession(NOTIFICATION);
    await Promise.resolve();

    expect(crashReporter.recordError).toHaveBeenCalledWith(error);
  });
});
