import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SCREEN_MARGIN } from '@/constants/layout';

/** The bar at the bottom of a screen. It holds one button with FILL_STYLE, or a ButtonPair. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    borderTopColor: theme.colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
}));
