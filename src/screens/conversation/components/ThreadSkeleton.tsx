import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { RADII } from '@/constants/layout';

const BUBBLE_WIDTHS = ['55%', '40%', '70%', '50%', '35%'] as const;

export function ThreadSkeleton(): ReactNode {
  return (
    <View style={styles.container}>
      <Skeleton>
        {BUBBLE_WIDTHS.map((width, index) => (
          <View key={width} style={[styles.row, index % 2 === 1 && styles.ownRow]}>
            <SkeletonBlock width={width} height={40} radius={RADII.card} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

/** Has no Skeleton of its own, so that a screen reader announces the loading state once. */
export function PeerIdentitySkeleton(): ReactNode {
  return (
    <View style={styles.identity}>
      <SkeletonBlock width={40} height={40} radius={RADII.pill} />
      <SkeletonBlock width="45%" height={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  container: { flex: 1, justifyContent: 'flex-end', paddingBottom: 8 },
  row: { paddingHorizontal: 14, paddingVertical: 4 },
  ownRow: { alignItems: 'flex-end' },
});
