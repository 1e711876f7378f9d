import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SCREEN_MARGIN } from '@/constants/layout';

interface ChipRowProps {
  ref?: Ref<ScrollView>;
  label: string;
  children: ReactNode;
}

/** A horizontally scrolling row of chips, of which one is selected. */
export function ChipRow({ ref, label, children }: ChipRowProps): ReactNode {
  return (
    <View>
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label={label} style={styles.chips}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
