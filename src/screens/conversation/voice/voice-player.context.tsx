import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { useThread } from '../thread.context';
import { createVoicePlayer, DRAFT_MESSAGE_ID, type VoicePlayer } from './voice-player';

const VoicePlayerContext = createContext<VoicePlayer | null>(null);

/** Ends playback when a call starts, when the screen is left and when the message is deleted. */
export function VoicePlayerProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { deviceStatus, toasts } = useApplication();
  const { state$, getMessage } = useThread();
  const [player] = useState(() =>
    createVoicePlayer(() => toasts.showToast(t('voice.playbackFailed'))),
  );
  const hasLiveCall = useValue(useSession().calls.hasLiveCall);
  const isForeground = useValue(deviceStatus.isForeground$);
  const isVisible = useIsFocused() && isForeground;
  const isMessageRemoved = useValue(() => {
    const messageId = player.getPlayingMessageId();
    if (messageId === null || messageId === DRAFT_MESSAGE_ID) return false;
    return (
      !state$.messageIds.get().includes(messageId) ||
      getMessage(messageId)?.content.kind !== 'voice'
    );
  });

  useEffect(() => {
    if (hasLiveCall) player.interruptPlayback();
    else if (!isVisible || isMessageRemoved) player.pausePlayback();
  }, [player, hasLiveCall, isVisible, isMessageRemoved]);

  useEffect(() => player.pausePlayback, [player]);

  return <VoicePlayerContext value={player}>{children}</VoicePlayerContext>;
}

export function useVoicePlayer(): VoicePlayer {
  const player = use(VoicePlayerContext);
  if (player === null) throw new Error('useVoicePlayer requires a VoicePlayerProvider ancestor');
  return player;
}
