import { clamp } from 'es-toolkit/math';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { formatDuration } from '@/i18n/format-time';

import { Waveform } from './Waveform';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_SEC = 5;
// Less than the offset of SwipeToReply, so that a drag on the waveform seeks.
const DRAG_OFFSET = 6;
const MAX_TAP_DURATION_MS = 300;

interface WaveformSliderProps {
  levels: number[];
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function WaveformSlider({
  levels,
  positionSec,
  durationSec,
  onSeek,
}: WaveformSliderProps): ReactNode {
  const { t } = useTranslation();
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

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clamp(positionSec + direction * ACCESSIBILITY_STEP_SEC, 0, durationSec));
  }

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('attachments.playbackPosition')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(positionSec)}
        aria-valuetext={formatDuration(positionSec)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <Waveform levels={levels} progress={(draggedSec ?? positionSec) / durationSec} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
