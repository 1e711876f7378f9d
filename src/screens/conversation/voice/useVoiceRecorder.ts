import { MEDIA_KINDS } from '@domain/media';
import { SECOND_MS } from '@domain/time';
import { convertDecibelsToLevel, encodeWaveform } from '@domain/waveform';
import { noop } from 'es-toolkit/function';
import {
  type RecorderState,
  type RecordingOptions,
  RecordingPresets,
  useAudioRecorder,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState } from 'react';

import type { PickedFile } from '@/platform/file-picker/file-picker';
import { useApplication } from '@/state/application/application.context';

import { activateAudioSession } from './audio-session';

const KEEP_AWAKE_TAG = 'voice-recording';
const METERING_INTERVAL_MS = 100;
// The high-quality preset is AAC in MPEG-4 on both platforms. The other one is AMR on Android.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
};

export interface Recording {
  /** iOS pauses the recorder for a phone call, an alarm or Siri. */
  status: 'active' | 'paused-by-system' | 'stopped';
  durationSec: number;
  levels: number[];
}

interface VoiceRecorder {
  recording: Recording | null;
  /** Requires the microphone permission. */
  startRecording: () => Promise<void>;
  /** Closes the microphone. A repeated call resolves to the same file. */
  stopRecording: () => Promise<PickedFile>;
  /** Stops the recording and removes its temporary file. */
  clearRecording: () => Promise<void>;
}

function applyRecorderState(recording: Recording, state: RecorderState): Recording {
  if (recording.status !== 'active') return recording;
  if (!state.isRecording) return { ...recording, status: 'paused-by-system' };
  return {
    ...recording,
    durationSec: state.durationMillis / SECOND_MS,
    levels: [...recording.levels, convertDecibelsToLevel(state.metering)],
  };
}

/** Unmounting releases the native recorder, which closes the microphone. */
export function useVoiceRecorder(): VoiceRecorder {
  const { fileStorage } = useApplication().device;
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [recording, setRecording] = useState<Recording | null>(null);
  const fileRef = useRef<Promise<PickedFile> | null>(null);
  const isActive = recording?.status === 'active';

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => {
      const state = recorder.getStatus();
      setRecording((current) => current && applyRecorderState(current, state));
    }, METERING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, recorder]);

  useEffect(() => {
    if (!isActive) return;
    // If the wake lock is refused, the screen timeout stops the recording like any interruption.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(noop);
  }, [isActive]);

  async function startRecording(): Promise<void> {
    await activateAudioSession('recording');
    // With options, each recording gets a new file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
    fileRef.current = null;
    setRecording({ status: 'active', durationSec: 0, levels: [] });
  }

  async function finalizeFile(): Promise<PickedFile> {
    setRecording((current) => current && { ...current, status: 'stopped' });
    await recorder.stop();
    const { uri } = recorder;
    if (!uri || recording === null) throw new Error('stopRecording requires a started recording');
    return {
      kind: 'voice',
      uri,
      fileName: `voice${RECORDING_OPTIONS.extension}`,
      mime: MEDIA_KINDS.voice.defaultMime,
      sizeBytes: await fileStorage.getSize(uri),
      width: null,
      height: null,
      durationSec: recording.durationSec,
      waveform: encodeWaveform(recording.levels),
    };
  }

  function stopRecording(): Promise<PickedFile> {
    if (fileRef.current === null) fileRef.current = finalizeFile();
    return fileRef.current;
  }

  async function clearRecording(): Promise<void> {
    const { uri } = await stopRecording().finally(() => setRecording(null));
    await fileStorage.removeTemporaryFile(uri);
  }

  return { recording, startRecording, stopRecording, clearRecording };
}
