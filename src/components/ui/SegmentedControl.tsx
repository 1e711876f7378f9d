import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';

import { AppText } from './AppText';
import { playHaptic } from './haptics';
import { Touchable } from './Touchable';

const TRACK_PADDING = 4;

/** The largest text scale at which five labels, such as "25 km", do not touch at 320 points. */
const MAX_TEXT_SCALE = 1.2;

interface SegmentedControlProps<Value extends string | number> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row of a few short options, of which one is selected. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onSelect(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="secondary"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'accent' : 'foreground'}
              isCentered
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.field,
    flexDirection: 'row',
    padding: TRACK_PADDING,
  },
  segment: {
    borderRadius: RADII.field - TRACK_PADDING,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 4,
  },
  selected: {
    backgroundColor: theme.colors.background,
    boxShadow: `0 1px 3px rgba(0, 0, 0, 0.14), 0 0 0 1px ${theme.colors.border}`,
  },
}));
