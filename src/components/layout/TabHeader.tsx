import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SCREEN_MARGIN } from '@/constants/layout';

import { AppText } from '../ui/AppText';

/** The large title of a tab. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: 64,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1 },
});
