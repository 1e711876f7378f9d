import { useValue } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { useVoicePlayer } from './voice-player.context';

interface VoicePlayback {
  isPlaying: boolean;
  positionSec: number;
  togglePlayback: () => void;
  seekPlayback: (positionSec: number) => void;
}

/** `loadFile` resolves to the local URI, or to null if the user cancels its download. */
export function useVoicePlayback(
  messageId: string,
  loadFile: () => Promise<string | null>,
): VoicePlayback {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  const { calls } = useSession();
  const player = useVoicePlayer();
  const isPlaying = useValue(() => player.getPlayingMessageId() === messageId);
  const positionSec = useValue(() => player.getPositionSec(messageId));

  const seekAction = useAction((targetSec: number) => player.seekMessage(messageId, targetSec));
  const playAction = useAction(async () => {
    if (calls.hasLiveCall()) toasts.showToast(t('voice.unavailableDuringCall'));
    else await player.playMessage(messageId, loadFile);
  });

  return {
    isPlaying,
    positionSec,
    togglePlayback: isPlaying ? player.pausePlayback : playAction.run,
    seekPlayback: seekAction.run,
  };
}
