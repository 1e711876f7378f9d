import { decodeWaveform } from '@domain/waveform';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { WaveformSlider } from '@/components/chat/WaveformSlider';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';
import { formatDuration } from '@/i18n/format-time';
import { useAction } from '@/screens/shared/useAction';
import type { VoiceDraft } from '@/state/chat/voice-drafts.store';
import { useSession } from '@/state/session/session.context';

import { useThread } from '../thread.context';
import { useVoicePlayback } from './useVoicePlayback';
import { DRAFT_MESSAGE_ID } from './voice-player';
import { useVoicePlayer } from './voice-player.context';
import { VoiceComposerLayout } from './VoiceComposerLayout';

/** A finished recording, which the user can play before sending or discarding it. */
export function VoiceDraftBar({ draft }: { draft: VoiceDraft }): ReactNode {
  const { t } = useTranslation();
  const { voiceDrafts } = useSession();
  const { conversationId, sendAttachment } = useThread();
  const player = useVoicePlayer();
  const { isPlaying, positionSec, togglePlayback, seekPlayback } = useVoicePlayback(
    DRAFT_MESSAGE_ID,
    async () => (await voiceDrafts.loadFile(conversationId)).uri,
  );
  const durationSec = draft.durationSec ?? 0;

  const finishAction = useAction(async (outcome: 'send' | 'discard') => {
    if (outcome === 'send') await sendAttachment(await voiceDrafts.loadFile(conversationId), '');
    await voiceDrafts.removeDraft(conversationId);
  });

  useEffect(() => () => player.resetMessage(DRAFT_MESSAGE_ID), [player]);

  return (
    <VoiceComposerLayout
      onDiscard={() => finishAction.run('discard')}
      onSend={() => finishAction.run('send')}
    >
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'voice.pauseDraft' : 'voice.playDraft')}
        onPress={togglePlayback}
      />
      <View style={styles.track}>
        <WaveformSlider
          levels={decodeWaveform(draft.waveform ?? '')}
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={seekPlayback}
        />
      </View>
      <AppText
        variant="secondary"
        color="foregroundMuted"
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        style={styles.duration}
      >
        {formatDuration(positionSec || Math.round(durationSec))}
      </AppText>
    </VoiceComposerLayout>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  duration: { fontVariant: ['tabular-nums'], paddingLeft: 8, paddingRight: 12 },
});
