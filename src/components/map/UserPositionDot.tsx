import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII } from '@/constants/layout';
import { USER_POSITION_COLORS } from '@/constants/map-colors';

export function UserPositionDot(): ReactNode {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  halo: { backgroundColor: USER_POSITION_COLORS.halo, borderRadius: RADII.pill, padding: 10 },
  dot: {
    backgroundColor: USER_POSITION_COLORS.dot,
    borderColor: theme.colors.onImage,
    borderRadius: RADII.pill,
    borderWidth: 3,
    height: 20,
    width: 20,
  },
}));
