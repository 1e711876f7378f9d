import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CALL_COLORS } from '../call-colors';

const OUTER_RING_SCALE = 1.68;
const INNER_RING_SCALE = 1.34;
const PULSE_SCALE = 1.1;
const PULSE_DURATION_MS = 900;

interface AvatarHaloProps {
  avatarSize: number;
  isPulsing: boolean;
  children: ReactNode;
}

function createCircleStyle(diameter: number): ViewStyle {
  return { borderRadius: diameter / 2, height: diameter, width: diameter };
}

/** Two rings around an avatar. Reanimated skips the pulse under the reduced-motion setting. */
export function AvatarHalo({ avatarSize, isPulsing, children }: AvatarHaloProps): ReactNode {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isPulsing) return undefined;
    scale.set(1);
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(scale);
  }, [scale, isPulsing]);

  return (
    <View style={[styles.halo, createCircleStyle(avatarSize * OUTER_RING_SCALE)]}>
      {[OUTER_RING_SCALE, INNER_RING_SCALE].map((ringScale) => (
        <Animated.View
          key={ringScale}
          style={[styles.ring, createCircleStyle(avatarSize * ringScale), pulseStyle]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center', marginTop: 12 },
  ring: { backgroundColor: CALL_COLORS.halo, position: 'absolute' },
});
