import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';

const FIELD_HEIGHTS = [80, 52, 52, 52, 96];

export function BusinessSkeleton(): ReactNode {
  return (
    <Skeleton>
      {FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock width="100%" height={height} radius={RADII.field} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
});
