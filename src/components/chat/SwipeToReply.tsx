import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@/constants/layout';

import { Icon } from '../ui/Icon';

const ACTIVATION_OFFSET = 16;
const REPLY_OFFSET = 56;
const MAX_OFFSET = 72;
/** The edge of the screen belongs to the system's back gesture. */
const EDGE_WIDTH = 24;
const ICON_STYLE = {
  bottom: 0,
  justifyContent: 'center',
  left: -40,
  position: 'absolute',
  top: 0,
} as const;

interface SwipeToReplyProps {
  isEnabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactNode {
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const swipeGesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop({ left: -EDGE_WIDTH })
    .activeOffsetX(ACTIVATION_OFFSET)
    .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onUpdate(({ translationX }) => offsetX.set(clamp(translationX, 0, MAX_OFFSET)))
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && translationX >= REPLY_OFFSET) scheduleOnRN(onReply);
      offsetX.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={slideStyle}>
        <View style={ICON_STYLE}>
          <Icon name="reply" color="accent" />
        </View>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
