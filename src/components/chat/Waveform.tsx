import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  /** Each from 0 to 1. */
  levels: number[];
  /** The fraction of the bars that is drawn in the accent color. */
  progress: number;
}

export function Waveform({ levels, progress }: WaveformProps): ReactNode {
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View key={index} style={styles.bar(level, index < progress * levels.length)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  waveform: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 1,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: (level: number, isPlayed: boolean) => ({
    backgroundColor: isPlayed ? theme.colors.accent : theme.colors.foregroundMuted,
    borderRadius: BAR_WIDTH / 2,
    flexShrink: 1,
    height: Math.max(level * MAX_BAR_HEIGHT, BAR_WIDTH),
    opacity: isPlayed ? 1 : 0.6,
    width: BAR_WIDTH,
  }),
}));
