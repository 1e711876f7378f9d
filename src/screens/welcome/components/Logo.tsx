import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { createCorners, RADII } from '@/constants/layout';

export function Logo(): ReactNode {
  return (
    <View style={styles.logo}>
      <View style={styles.mark}>
        <View style={styles.dot} />
      </View>
      <AppText variant="title" allowFontScaling={false}>
        Dekat
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  logo: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  mark: { ...createCorners(20, 20, 5, 20), backgroundColor: theme.colors.brand, padding: 13 },
  dot: {
    backgroundColor: theme.colors.background,
    borderRadius: RADII.pill,
    height: 14,
    width: 14,
  },
}));
