// A call owns the audio session, so neither function may run during one.
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

export async function activateAudioSession(mode: 'playback' | 'recording'): Promise<void> {
  await setAudioModeAsync({
    allowsRecording: mode === 'recording',
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
  });
  await setIsAudioActiveAsync(true);
}

/** Lets other apps resume their audio. Unlike a player, a recorder does not do this when it stops. */
export function deactivateAudioSession(): Promise<void> {
  return setIsAudioActiveAsync(false);
}
