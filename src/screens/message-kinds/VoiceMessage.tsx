import type { AttachmentContent } from '@domain/attachment';
import { decodeWaveform } from '@domain/waveform';
import { useValue } from '@legendapp/state/react';
import { noop } from 'es-toolkit/function';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { WaveformSlider } from '@/components/chat/WaveformSlider';
import { TransferControl } from '@/components/media/TransferControl';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { formatDuration } from '@/i18n/format-time';
import { useVoicePlayback } from '@/screens/conversation/voice/useVoicePlayback';
import { useVoicePlayer } from '@/screens/conversation/voice/voice-player.context';

import { useAttachmentTransfer } from './attachments/useAttachmentTransfer';
import { useAttachmentWidth } from './attachments/useAttachmentWidth';
import type { MessageBodyProps, MessageKind } from './message-kind';

function VoiceBody({
  message,
  content: { attachment },
  footer,
}: MessageBodyProps<AttachmentContent>): ReactNode {
  const { t } = useTranslation();
  const width = useAttachmentWidth();
  const { state, transfer, loadFile } = useAttachmentTransfer(message, attachment);
  const { isPlaying, positionSec, togglePlayback, seekPlayback } = useVoicePlayback(
    message.id,
    loadFile,
  );
  const isRecording = useValue(useVoicePlayer().isRecording$);
  const durationSec = attachment.durationSec ?? 0;
  const isMissing = state.status === 'missing';

  // After a failure, Play repeats the download and shows the error.
  const preloadFile = useEffectEvent(() => void loadFile().catch(noop));
  useEffect(() => preloadFile(), []);

  return (
    <View style={styles.body(width)}>
      {transfer ? (
        <TransferControl transfer={transfer} variant="onBubble" />
      ) : (
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'voice.pause' : 'voice.play')}
          variant="brand"
          isDisabled={isRecording || isMissing}
          onPress={togglePlayback}
        />
      )}
      <View style={styles.track}>
        <WaveformSlider
          levels={decodeWaveform(attachment.waveform ?? '')}
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={seekPlayback}
        />
        <View style={styles.details}>
          <AppText variant="caption" weight="semibold">
            {isMissing
              ? t('attachments.unavailable')
              : formatDuration(positionSec || Math.round(durationSec))}
          </AppText>
          {footer}
        </View>
      </View>
    </View>
  );
}

export const voiceMessageKind: MessageKind<AttachmentContent> = {
  Body: VoiceBody,
  summarizeContent: ({ attachment }, { t }) => ({
    icon: 'microphone',
    text: `${t('voice.message')} · ${formatDuration(Math.round(attachment.durationSec ?? 0))}`,
  }),
};

const styles = StyleSheet.create({
  body: (width: number) => ({
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    paddingLeft: 10,
    paddingRight: 14,
    width,
  }),
  track: { flex: 1, paddingBottom: 8, paddingTop: 4 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -4,
    pointerEvents: 'none',
  },
});
