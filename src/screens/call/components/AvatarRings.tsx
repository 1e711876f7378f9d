import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { CALL_COLORS } from '../call-colors';

const OUTER_RING_SCALE = 1.68;
const INNER_RING_SCALE = 1.34;
const PULSE_ANIMATION = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.1 }] } },
  animationDirection: 'alternate',
  animationDuration: '900ms',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

interface AvatarRingsProps {
  avatarSize: number;
  isPulsing: boolean;
  children: ReactNode;
}

function createCircleStyle(diameter: number): ViewStyle {
  return { borderRadius: diameter / 2, height: diameter, width: diameter };
}

/** Two rings around an avatar. They do not pulse under the reduced-motion setting. */
export function AvatarRings({ avatarSize, isPulsing, children }: AvatarRingsProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const animationPlayState = isPulsing && !isMotionReduced ? 'running' : 'paused';

  return (
    <View style={[styles.container, createCircleStyle(avatarSize * OUTER_RING_SCALE)]}>
      {[OUTER_RING_SCALE, INNER_RING_SCALE].map((ringScale) => (
        <Animated.View
          key={ringScale}
          style={[
            styles.ring,
            createCircleStyle(avatarSize * ringScale),
            PULSE_ANIMATION,
            { animationPlayState },
          ]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', marginTop: 12 },
  ring: { backgroundColor: CALL_COLORS.ring, position: 'absolute' },
});
