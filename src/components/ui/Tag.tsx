import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, type Tone, TONES } from '@/constants/colors';
import { createBrandCorners } from '@/constants/layout';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  maxTextScale?: number;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  maxTextScale = MAX_COMPACT_TEXT_SCALE,
}: TagProps): ReactNode {
  const { content, container } = TONES[tone];
  return (
    <View style={styles.tag(container)}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={content}
        maxFontSizeMultiplier={maxTextScale}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tag: (container: ColorName) => ({
    ...createBrandCorners(22),
    alignItems: 'center',
    backgroundColor: theme.colors[container],
    flexDirection: 'row',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
  }),
  label: { flexShrink: 1 },
}));
