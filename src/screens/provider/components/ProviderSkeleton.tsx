import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { createCorners, RADII, SCREEN_MARGIN } from '@/constants/layout';

import { COVER_HEIGHT, COVER_OVERLAP } from './ProviderCover';

export function ProviderSkeleton(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen edges={['bottom']}>
      <View style={styles.cover(insets.top)}>
        <StackHeader />
      </View>
      <View style={styles.body}>
        <Skeleton>
          <View style={styles.blocks}>
            <SkeletonBlock width="65%" height={28} />
            <SkeletonBlock width="45%" height={14} />
            <SkeletonBlock width="100%" height={60} radius={RADII.card} />
            <SkeletonBlock width="100%" height={14} />
            <SkeletonBlock width="80%" height={14} />
            <SkeletonBlock width="50%" height={14} />
          </View>
        </Skeleton>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  cover: (topInset: number) => ({
    backgroundColor: theme.colors.surface,
    height: topInset + COVER_HEIGHT,
    paddingHorizontal: 6,
    paddingTop: topInset,
  }),
  body: {
    ...createCorners(RADII.sheet, COVER_OVERLAP, 0, 0),
    backgroundColor: theme.colors.background,
    marginTop: -COVER_OVERLAP,
  },
  blocks: { gap: 12, padding: SCREEN_MARGIN },
}));
