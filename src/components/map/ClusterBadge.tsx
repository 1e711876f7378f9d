import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { formatBadgeCount } from '../ui/CountBadge';

const BADGE_SIZE = 36;

export function ClusterBadge({ count }: { count: number }): ReactNode {
  return (
    <View style={styles.badge}>
      <AppText variant="secondary" weight="bold" color="background" maxFontSizeMultiplier={1}>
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
    height: BADGE_SIZE,
    justifyContent: 'center',
    margin: (MIN_TOUCH_SIZE - BADGE_SIZE) / 2,
    width: BADGE_SIZE,
  },
}));
