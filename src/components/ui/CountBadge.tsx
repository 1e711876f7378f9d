import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII } from '@/constants/layout';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function CountBadge({ count, label }: { count: number; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <AppText variant="caption" weight="bold" color="onBrand">
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: theme.colors.brand,
    borderRadius: RADII.pill,
    justifyContent: 'center',
    minHeight: 22,
    minWidth: 22,
    paddingHorizontal: 6,
  },
}));
