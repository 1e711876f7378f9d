import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { useDateFormatter } from '@/screens/shared/useDateFormatter';

export function DaySeparator({ date }: { date: Date }): ReactNode {
  const { formatRelativeDay } = useDateFormatter();
  return (
    <AppText
      variant="caption"
      weight="semibold"
      color="foregroundMuted"
      isCentered
      style={styles.label}
    >
      {formatRelativeDay(date)}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { paddingBottom: 12, paddingTop: 8 } });
