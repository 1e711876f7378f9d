import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Waveform } from '@/components/chat/Waveform';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';
import { formatDuration } from '@/i18n/format-time';

import type { Recording } from './useVoiceRecorder';
import type { RecordingOutcome } from './voice-recording.flows';
import { VoiceComposerLayout } from './VoiceComposerLayout';

const METER_BAR_COUNT = 40;
const METER_BAR_SPACING = 5;
const SILENT_LEVELS = Array<number>(METER_BAR_COUNT).fill(0);

interface RecordingBarProps {
  recording: Recording;
  onFinish: (outcome: RecordingOutcome) => void;
}

export function RecordingBar({ recording, onFinish }: RecordingBarProps): ReactNode {
  const { t } = useTranslation();
  const { status, durationSec, levels } = recording;
  const isActive = status === 'active';
  const statusText = t(isActive ? 'voice.recording' : 'voice.recordingStopped');
  const durationText = formatDuration(durationSec);
  return (
    <VoiceComposerLayout onDiscard={() => onFinish('discard')} onSend={() => onFinish('send')}>
      <View
        accessible
        role="timer"
        aria-label={`${statusText}, ${durationText}`}
        style={styles.meter}
      >
        <Icon name="record" size={20} color={isActive ? 'error' : 'foregroundMuted'} />
        <AppText
          weight="semibold"
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
          style={styles.duration}
        >
          {durationText}
        </AppText>
        {/* A narrow screen clips the oldest bars. */}
        <View style={styles.viewport}>
          <View style={styles.bars}>
            <Waveform
              levels={[...SILENT_LEVELS, ...levels].slice(-METER_BAR_COUNT)}
              progress={isActive ? 1 : 0}
            />
          </View>
        </View>
      </View>
      <IconButton icon="stop" label={t('voice.stop')} onPress={() => onFinish('save')} />
    </VoiceComposerLayout>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 4, paddingLeft: 8 },
  duration: { fontVariant: ['tabular-nums'], minWidth: 36 },
  viewport: { alignItems: 'flex-end', flex: 1, marginLeft: 4, overflow: 'hidden' },
  bars: { flexDirection: 'row', width: METER_BAR_COUNT * METER_BAR_SPACING },
});
