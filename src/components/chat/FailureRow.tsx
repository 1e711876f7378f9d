import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';

interface FailureRowProps {
  message: string;
  /** The chips that resolve the failure. */
  children: ReactNode;
}

/** The line below an outgoing bubble that reports a failed write. */
export function FailureRow({ message, children }: FailureRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="error">
        {message}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingTop: 2,
  },
  chips: { columnGap: 8, flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap' },
});
