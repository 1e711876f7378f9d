import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';

export function ProviderSkeleton(): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <Skeleton>
        <View style={styles.blocks}>
          <SkeletonBlock width="100%" height={96} radius={RADII.card} />
          <SkeletonBlock width="65%" height={28} />
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock width="100%" height={60} radius={RADII.card} />
          <SkeletonBlock width="100%" height={14} />
          <SkeletonBlock width="80%" height={14} />
        </View>
      </Skeleton>
    </Screen>
  );
}

const styles = StyleSheet.create({ blocks: { gap: 16, paddingHorizontal: SCREEN_MARGIN } });
