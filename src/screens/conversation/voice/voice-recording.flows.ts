import { MAX_VOICE_DURATION_SEC, MIN_VOICE_DURATION_SEC } from '@domain/media';
import { useValue } from '@legendapp/state/react';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import { useAction } from '@/screens/shared/useAction';
import { useMicrophonePermission } from '@/screens/shared/useMicrophonePermission';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { useThread } from '../thread.context';
import { deactivateAudioSession } from './audio-session';
import { type Recording, useVoiceRecorder } from './useVoiceRecorder';
import { useVoicePlayer } from './voice-player.context';

/** "save" keeps the recording as the conversation's voice draft. */
export type RecordingOutcome = 'send' | 'save' | 'discard';

interface VoiceRecordingFlows {
  recording: Recording | null;
  startRecording: () => void;
  finishRecording: (outcome: RecordingOutcome) => void;
}

export function useVoiceRecordingFlows(): VoiceRecordingFlows {
  const { t } = useTranslation();
  const { device, deviceStatus, dialogs, toasts } = useApplication();
  const { calls, voiceDrafts } = useSession();
  const { conversationId, sendAttachment } = useThread();
  const navigation = useNavigation();
  const player = useVoicePlayer();
  const requestMicrophonePermission = useMicrophonePermission('voice.microphoneMessage');
  const { recording, startRecording, stopRecording, clearRecording } = useVoiceRecorder();
  const isFocused = useIsFocused();
  const isForeground = useValue(deviceStatus.isForeground$);
  const hasLiveCall = useValue(calls.hasLiveCall);
  const hasDialog = useValue(() => dialogs.getTopDialog() !== undefined);
  const { status, durationSec = 0 } = recording ?? {};
  const hasRecording = recording !== null;

  const startAction = useAction(async () => {
    if (!(await requestMicrophonePermission())) return;
    if (calls.hasLiveCall()) return toasts.showToast(t('voice.unavailableDuringCall'));
    player.interruptPlayback();
    playHaptic('impact');
    await startRecording();
  });

  async function applyOutcome(outcome: RecordingOutcome): Promise<void> {
    if (outcome === 'discard') return;
    if (durationSec < MIN_VOICE_DURATION_SEC) return toasts.showToast(t('voice.tooShort'));
    const file = await stopRecording();
    if (outcome === 'send') await sendAttachment(file, '');
    else await voiceDrafts.saveDraft(conversationId, file);
  }

  // After a failure the stopped recording stays in the composer, so that the user can try again.
  const finishAction = useAction(async (outcome: RecordingOutcome, onFinished?: () => void) => {
    await applyOutcome(outcome);
    await clearRecording();
    onFinished?.();
  });

  const isVisible = isFocused && isForeground && !hasDialog;
  const canContinue = !hasLiveCall && isVisible && durationSec < MAX_VOICE_DURATION_SEC;
  const isInterrupted = status === 'paused-by-system' || (status === 'active' && !canContinue);
  const saveDraft = useEffectEvent(() => finishAction.run('save'));
  useEffect(() => {
    if (isInterrupted) saveDraft();
  }, [isInterrupted]);

  // Unmounting releases the recorder, so the screen closes only after the draft is saved.
  usePreventRemove(hasRecording, ({ data }) =>
    finishAction.run('save', () => navigation.dispatch(data.action)),
  );

  useEffect(() => {
    if (!hasRecording) return;
    player.isRecording$.set(true);
    return () => {
      player.isRecording$.set(false);
      if (!calls.hasLiveCall()) deactivateAudioSession().catch(device.crashReporter.recordError);
    };
  }, [hasRecording, calls, player, device]);

  return { recording, startRecording: startAction.run, finishRecording: finishAction.run };
}
