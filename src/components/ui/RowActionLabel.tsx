import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII } from '@/constants/layout';

import { AppText } from './AppText';

/** A larger label would leave too little width for the row's own text. */
const MAX_TEXT_SCALE = 1.3;

/** Names the action of the row that contains it. The row is the control. */
export function RowActionLabel({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.container}>
      <AppText
        variant="secondary"
        weight="semibold"
        color="accent"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    backgroundColor: theme.colors.accentContainer,
    borderRadius: RADII.pill,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
}));
