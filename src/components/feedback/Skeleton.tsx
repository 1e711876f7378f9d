import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SCREEN_MARGIN } from '@/constants/layout';

const PULSE_DURATION_MS = 800;

/** Animates the SkeletonBlocks inside it, and presents them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <Animated.View style={pulseStyle}>{children}</Animated.View>
    </View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width, height, radius = 8 }: SkeletonBlockProps): ReactNode {
  return <View style={styles.block(width, height, radius)} />;
}

interface ListSkeletonProps {
  rowCount: number;
  avatarSize: number;
  avatarRadius: number;
  /** The height of a card above the rows. */
  cardHeight?: number;
}

/** Rows of an avatar and two lines of text. */
export function ListSkeleton({
  rowCount,
  avatarSize,
  avatarRadius,
  cardHeight,
}: ListSkeletonProps): ReactNode {
  return (
    <Skeleton>
      {cardHeight !== undefined && (
        <View style={styles.card}>
          <SkeletonBlock width="100%" height={cardHeight} radius={RADII.card} />
        </View>
      )}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={avatarSize} height={avatarSize} radius={avatarRadius} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '55%' : '40%'} height={16} />
            <SkeletonBlock width={index % 3 === 0 ? '70%' : '85%'} height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flexShrink: 1, overflow: 'hidden' },
  block: (width: DimensionValue, height: number, borderRadius: number) => ({
    backgroundColor: theme.colors.border,
    borderRadius,
    height,
    width,
  }),
  card: { paddingHorizontal: SCREEN_MARGIN },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  lines: { flex: 1, gap: 12 },
}));
