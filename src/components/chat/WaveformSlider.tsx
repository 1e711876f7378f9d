import { clamp } from 'es-toolkit/math';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { type SeekProps, useSeekAccessibilityProps } from '../media/useSeekAccessibilityProps';
import { Waveform } from './Waveform';

// Less than the offset of SwipeToReply, so that a drag on the waveform seeks.
const DRAG_OFFSET = 6;
const MAX_TAP_DURATION_MS = 300;

interface WaveformSliderProps extends SeekProps {
  levels: number[];
}

export function WaveformSlider({ levels, ...seekProps }: WaveformSliderProps): ReactNode {
  const { positionSec, durationSec, onSeek } = seekProps;
  const accessibilityProps = useSeekAccessibilityProps(seekProps);
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const toSeconds = (x: number): number => clamp(x / width, 0, 1) * durationSec;

  // onEnd also runs for a gesture that the system cancels.
  function handleGestureEnd({ x }: { x: number }, isComplete: boolean): void {
    if (isComplete) onSeek(toSeconds(x));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_OFFSET, DRAG_OFFSET])
    .failOffsetY([-DRAG_OFFSET, DRAG_OFFSET])
    .onUpdate(({ x }) => setDraggedSec(toSeconds(x)))
    .onEnd(handleGestureEnd)
    .onFinalize(() => setDraggedSec(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(handleGestureEnd);

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        {...accessibilityProps}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <Waveform levels={levels} progress={(draggedSec ?? positionSec) / durationSec} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
