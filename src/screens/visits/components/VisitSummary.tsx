import type { Visit } from '@domain/visit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII } from '@/constants/layout';

import { VisitDetailRows } from './VisitDetailRows';

export function VisitSummary({ visit }: { visit: Visit }): ReactNode {
  return (
    <View style={styles.summary}>
      <VisitDetailRows visit={visit} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: {
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.card,
    gap: 12,
    padding: 16,
  },
}));
