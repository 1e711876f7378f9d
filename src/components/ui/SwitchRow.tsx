import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, TRANSITION_DURATION_MS } from '@/constants/layout';

import { playHaptic } from './haptics';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_BORDER_WIDTH = 2;
const TRACK_PADDING = 1;

/** The largest text scale at which "Pemberitahuan" fits between an icon and the switch. */
const MAX_TEXT_SCALE_WITH_ICON = 1.3;

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one element for a screen reader. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));

  function handlePress(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      maxTextScale={rowProps.icon ? MAX_TEXT_SCALE_WITH_ICON : undefined}
      role="switch"
      aria-checked={isOn}
      onPress={handlePress}
      trailing={
        <View style={styles.track(isOn)}>
          <Animated.View style={thumbStyle}>
            <View style={styles.thumb(isOn)} />
          </Animated.View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (isOn: boolean) => ({
    alignItems: 'flex-start',
    backgroundColor: isOn ? theme.colors.brand : theme.colors.border,
    borderColor: isOn ? theme.colors.brand : theme.colors.foregroundMuted,
    borderRadius: RADII.pill,
    borderWidth: TRACK_BORDER_WIDTH,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_OFFSET + 2 * (TRACK_BORDER_WIDTH + TRACK_PADDING),
  }),
  thumb: (isOn: boolean) => ({
    backgroundColor: isOn ? theme.colors.onImage : theme.colors.foregroundMuted,
    borderRadius: RADII.pill,
    height: THUMB_SIZE,
    transform: [{ scale: isOn ? 1 : 0.7 }],
    width: THUMB_SIZE,
  }),
}));
