import { WAVEFORM_BAR_COUNT } from '@domain/waveform';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Waveform } from '@/components/chat/Waveform';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RADII } from '@/constants/layout';
import { formatDuration } from '@/i18n/format-time';

import { ComposerLayout } from '../components/ComposerLayout';
import { ReplyBanner } from '../components/ReplyBanner';
import type { Recording } from './useVoiceRecorder';

const SILENT_LEVELS = Array<number>(WAVEFORM_BAR_COUNT).fill(0);

interface RecordingBarProps {
  recording: Recording;
  onCancel: () => void;
  onSend: () => void;
}

export function RecordingBar({ recording, onCancel, onSend }: RecordingBarProps): ReactNode {
  const { t } = useTranslation();
  const { isActive, durationSec, levels } = recording;
  return (
    <ComposerLayout
      banner={<ReplyBanner />}
      leadingButton={
        <IconButton
          icon="delete-outline"
          label={t('voice.cancel')}
          variant="filled"
          onPress={onCancel}
        />
      }
      trailingButton={
        <IconButton icon="arrow-up" label={t('chat.send')} variant="brand" onPress={onSend} />
      }
    >
      <View
        accessible
        role="timer"
        aria-label={t(isActive ? 'voice.recording' : 'voice.recordingStopped')}
        aria-valuetext={formatDuration(durationSec)}
        style={styles.meter}
      >
        <Icon
          name={isActive ? 'record' : 'stop'}
          size={20}
          color={isActive ? 'error' : 'foregroundMuted'}
        />
        <AppText weight="semibold" style={styles.duration}>
          {formatDuration(durationSec)}
        </AppText>
        <Waveform
          levels={[...SILENT_LEVELS, ...levels].slice(-WAVEFORM_BAR_COUNT)}
          progress={isActive ? 1 : 0}
        />
      </View>
    </ComposerLayout>
  );
}

const styles = StyleSheet.create((theme) => ({
  meter: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.pill,
    flex: 1,
    flexDirection: 'row',
    gap: 4,
    minHeight: 48,
    paddingLeft: 10,
    paddingRight: 16,
  },
  duration: { fontVariant: ['tabular-nums'], minWidth: 40 },
}));
