import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/constants/colors';

const STROKE_WIDTH = 3;
/** A transfer that has not started shows a short arc. */
const MIN_VISIBLE_PROGRESS = 0.04;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size?: number;
  color?: ColorName;
}

export function ProgressRing({
  progress,
  label,
  size = 44,
  color = 'onImage',
}: ProgressRingProps): ReactNode {
  const { theme } = useUnistyles();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: theme.colors[color],
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.ring}
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} strokeOpacity={0.25} />
        <Circle
          {...circleProps}
          strokeDasharray={[
            circumference * Math.max(progress, MIN_VISIBLE_PROGRESS),
            circumference,
          ]}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

// The rotation moves the start of the arc to the top.
const styles = StyleSheet.create({ ring: { transform: [{ rotate: '-90deg' }] } });
