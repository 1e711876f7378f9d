import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, type Tone, TONES } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

interface CountBadgeProps {
  count: number;
  label: string;
  tone?: Tone;
  maxTextScale?: number;
}

export function CountBadge({
  count,
  label,
  tone = 'brand',
  maxTextScale = TEXT_VARIANTS.caption.maxScale,
}: CountBadgeProps): ReactNode {
  const { content, container } = TONES[tone];
  return (
    <View accessible role="img" aria-label={label} style={styles.badge(container)}>
      <AppText variant="caption" weight="bold" color={content} maxFontSizeMultiplier={maxTextScale}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (container: ColorName) => ({
    alignItems: 'center',
    backgroundColor: theme.colors[container],
    borderRadius: RADII.pill,
    justifyContent: 'center',
    minHeight: 22,
    minWidth: 22,
    paddingHorizontal: 7,
  }),
}));
