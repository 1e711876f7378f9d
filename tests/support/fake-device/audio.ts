// Replaces expo-audio, whose JavaScript cannot load without its native module.
import { createNanoEvents } from 'nanoevents';
import { useEffect } from 'react';

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };

function createFakePlayer(uri: string) {
  const events = createNanoEvents();
  const player = {
    uri,
    playing: false,
    currentTime: 0,
    play: () => void (player.playing = true),
    pause: jest.fn(() => void (player.playing = false)),
    seekTo: async (positionSec: number) => void (player.currentTime = positionSec),
    remove: () => {},
    release: () => void (player.playing = false),
    addListener: (name: string, listener: () => void) => ({ remove: events.on(name, listener) }),
    emitStatus: (status: object) => events.emit('playbackStatusUpdate', status),
  };
  return player;
}

let allowsRecording = false;
let startedAtMs = 0;

/** Every player of the test file, in the order of creation. */
export const fakePlayers: ReturnType<typeof createFakePlayer>[] = [];

export const fakeRecorder = {
  /** A test sets this to a file of its fake storage. */
  uri: null as string | null,
  isRecording: false,
  prepareToRecordAsync: async () => {},
  record() {
    if (!allowsRecording) throw new Error('The audio mode does not allow recording');
    fakeRecorder.isRecording = true;
    startedAtMs = Date.now();
  },
  stop: async () => void (fakeRecorder.isRecording = false),
  getStatus: () => ({
    isRecording: fakeRecorder.isRecording,
    durationMillis: Date.now() - startedAtMs,
    metering: -20,
  }),
};

export function useAudioRecorder() {
  useEffect(() => () => void fakeRecorder.stop(), []);
  return fakeRecorder;
}

export function createAudioPlayer({ uri }: { uri: string }) {
  const player = createFakePlayer(uri);
  fakePlayers.push(player);
  return player;
}

export async function setAudioModeAsync(mode: { allowsRecording: boolean }) {
  allowsRecording = mode.allowsRecording;
}

export const setIsAudioActiveAsync = jest.fn(async () => {});
