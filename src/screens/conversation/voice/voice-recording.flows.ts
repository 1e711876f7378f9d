import { MAX_VOICE_DURATION_SEC, MIN_VOICE_DURATION_SEC } from '@domain/media';
import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import { useAction } from '@/screens/shared/useAction';
import { useSystemSettingsDialog } from '@/screens/shared/useSystemSettingsDialog';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { useDiscardPrompt } from '../discard-prompt.flows';
import { useThread } from '../thread.context';
import { deactivateAudioSession } from './audio-session';
import { type Recording, useVoiceRecorder } from './useVoiceRecorder';
import { useVoicePlayer } from './voice-player.context';

interface VoiceRecordingFlows {
  recording: Recording | null;
  startRecording: () => void;
  cancelRecording: () => void;
  sendRecording: () => void;
}

export function useVoiceRecordingFlows(): VoiceRecordingFlows {
  const { t } = useTranslation();
  const { device, deviceStatus, toasts } = useApplication();
  const { calls } = useSession();
  const { sendAttachment } = useThread();
  const player = useVoicePlayer();
  const showSettingsDialog = useSystemSettingsDialog();
  const { recording, startRecording, stopRecording, discardRecording } = useVoiceRecorder();
  const isFocused = useIsFocused();
  const isForeground = useValue(deviceStatus.isForeground$);
  const hasLiveCall = useValue(calls.hasLiveCall);
  const { isActive = false, durationSec = 0 } = recording ?? {};
  const hasRecording = recording !== null;

  const startAction = useAction(async () => {
    if (!(await device.webRtc.requestMicrophonePermission())) {
      return showSettingsDialog(t('voice.microphoneTitle'), t('voice.microphoneMessage'));
    }
    if (calls.hasLiveCall()) return toasts.showToast(t('voice.unavailableDuringCall'));
    player.interruptPlayback();
    playHaptic('impact');
    await startRecording();
  });

  const finishAction = useAction(async (outcome: 'send' | 'cancel') => {
    if (outcome === 'send') {
      if (durationSec < MIN_VOICE_DURATION_SEC) toasts.showToast(t('voice.tooShort'));
      else await sendAttachment(await stopRecording(), '');
    }
    await discardRecording();
  });

  // An interruption closes the microphone, and the user then sends or discards the recording.
  const stopAction = useAction(stopRecording);
  const closeMicrophone = useEffectEvent(() => stopAction.run());
  const mustStop =
    hasLiveCall || !isFocused || !isForeground || durationSec >= MAX_VOICE_DURATION_SEC;
  useEffect(() => {
    if (isActive && mustStop) closeMicrophone();
  }, [isActive, mustStop]);

  useEffect(() => {
    player.isRecording$.set(isActive);
    return () => player.isRecording$.set(false);
  }, [player, isActive]);

  // The cleanup runs after a send or a cancel, and when the user leaves with a recording.
  useEffect(() => {
    if (!hasRecording) return;
    return () => {
      const isSessionInUse = calls.hasLiveCall() || player.getPlayingMessageId() !== null;
      if (!isSessionInUse) deactivateAudioSession().catch(device.crashReporter.recordError);
    };
  }, [hasRecording, calls, player, device]);

  useDiscardPrompt(hasRecording, t('voice.discardMessage'));

  return {
    recording,
    startRecording: startAction.run,
    cancelRecording: () => finishAction.run('cancel'),
    sendRecording: () => finishAction.run('send'),
  };
}
