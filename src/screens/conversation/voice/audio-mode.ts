import { setAudioModeAsync } from 'expo-audio';

/** Reconfigures the audio session, so it must not run during a call. */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
  });
}
