import { MEDIA_KINDS } from '@domain/media';
import { SECOND_MS } from '@domain/time';
import { encodeWaveform, toLevel } from '@domain/waveform';
import { noop } from 'es-toolkit/function';
import { type RecordingOptions, RecordingPresets, useAudioRecorder } from 'expo-audio';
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
  /** False once the microphone is closed. The recording can still be sent. */
  isActive: boolean;
  durationSec: number;
  levels: number[];
}

interface VoiceRecorder {
  recording: Recording | null;
  /** Requires the microphone permission. */
  startRecording: () => Promise<void>;
  /** Closes the microphone. A repeated call resolves to the same file. */
  stopRecording: () => Promise<PickedFile>;
  /** Stops the recording and removes its file. */
  discardRecording: () => Promise<void>;
}

/** Unmounting releases the native recorder, which closes the microphone. */
export function useVoiceRecorder(): VoiceRecorder {
  const { fileStorage } = useApplication().device;
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [recording, setRecording] = useState<Recording | null>(null);
  const fileRef = useRef<Promise<PickedFile> | null>(null);
  const isActive = recording?.isActive ?? false;

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      if (!isRecording) return;
      const durationSec = durationMillis / SECOND_MS;
      setRecording(
        (current) =>
          current && { ...current, durationSec, levels: [...current.levels, toLevel(metering)] },
      );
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
    setRecording({ isActive: true, durationSec: 0, levels: [] });
  }

  async function finalizeFile(): Promise<PickedFile> {
    setRecording((current) => current && { ...current, isActive: false });
    await recorder.stop();
    const { uri } = recorder;
    if (uri === null || recording === null) throw new Error('The recorder has no file');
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

  async function discardRecording(): Promise<void> {
    const { uri } = await stopRecording().finally(() => setRecording(null));
    await fileStorage.removeTemporaryFile(uri);
  }

  return { recording, startRecording, stopRecording, discardRecording };
}
