import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { formatBadgeCount } from '../ui/CountBadge';

export function ClusterBadge({ count }: { count: number }): ReactNode {
  return (
    <View style={styles.badge}>
      <AppText weight="bold" color="background" maxFontSizeMultiplier={1}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: theme.colors.foreground,
    borderColor: theme.colors.background,
    borderRadius: RADII.pill,
    borderWidth: 2,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
}));
