import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, type Tone, TONES } from '@/constants/colors';
import { SCREEN_MARGIN } from '@/constants/layout';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface BannerProps {
  icon: IconName;
  message: string;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A full-width strip that describes a lasting condition. */
export function Banner({ icon, message, tone, style }: BannerProps): ReactNode {
  const { content, container } = TONES[tone];
  return (
    <View accessible role="status" aria-live="polite" style={[styles.banner(container), style]}>
      <Icon name={icon} size={18} color={content} />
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
  banner: (container: ColorName) => ({
    alignItems: 'center',
    backgroundColor: theme.colors[container],
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  }),
  message: { flexShrink: 1 },
}));
