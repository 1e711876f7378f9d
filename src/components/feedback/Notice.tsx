import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, type Tone, TONES } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone: Tone;
}

/** A tinted card with a sentence about the content around it. */
export function Notice({ icon, message, tone }: NoticeProps): ReactNode {
  const { content, container } = TONES[tone];
  return (
    <View accessible role={tone === 'error' ? 'alert' : 'status'} style={styles.notice(container)}>
      <Icon name={icon} size={20} color={content} />
      <AppText
        variant="secondary"
        color={content}
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (container: ColorName) => ({
    alignItems: 'center',
    backgroundColor: theme.colors[container],
    borderRadius: RADII.field,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
  }),
  message: { flex: 1 },
}));
