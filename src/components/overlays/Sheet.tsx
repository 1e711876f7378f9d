import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createCorners,
  FILL_STYLE,
  RADII,
  SCREEN_MARGIN,
  TRANSITION_DURATION_MS,
} from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Backdrop } from './Backdrop';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: TRANSITION_DURATION_MS };

interface SheetProps {
  title: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
  onDismiss: () => void;
}

/** A bottom sheet that fills its parent: a ModalLayer or a `transparentModal` route. */
export function Sheet({ title, action, children, onDismiss }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, TIMING));
  }, [offsetY]);

  function dismissSheet(): void {
    offsetY.set(
      withTiming(windowHeight, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onDismiss);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)
        scheduleOnRN(dismissSheet);
      else offsetY.set(withTiming(0, TIMING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={FILL_STYLE}
    >
      <View style={styles.container(insets.top)}>
        <Backdrop onPress={dismissSheet} />
        <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={dismissSheet}
            style={styles.panel(insets.bottom)}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                    {title}
                  </AppText>
                  {action}
                </View>
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: (topInset: number) => ({
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingTop: topInset + 24,
  }),
  panel: (bottomInset: number) => ({
    ...createCorners(RADII.sheet, RADII.sheet, 0, 0),
    backgroundColor: theme.colors.background,
    boxShadow: `0 0 0 1px ${theme.colors.border}`,
    flexShrink: 1,
    paddingBottom: bottomInset + 12,
  }),
  handle: {
    alignSelf: 'center',
    backgroundColor: theme.colors.border,
    borderRadius: RADII.pill,
    height: 4,
    marginTop: 10,
    width: 36,
  },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 52,
    paddingLeft: SCREEN_MARGIN,
  },
  title: { flex: 1, paddingRight: SCREEN_MARGIN, paddingVertical: 8 },
}));
