import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { formatDuration } from '@/i18n/format-time';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const SEEK_STEP_SEC = 5;

export interface SeekProps {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

/** Returns the props that present a View to a screen reader as an adjustable playback position. */
export function useSeekAccessibilityProps({
  positionSec,
  durationSec,
  onSeek,
}: SeekProps): AccessibilityProps {
  const { t } = useTranslation();
  return {
    accessible: true,
    // On iOS, role="slider" sets no trait, so VoiceOver could not adjust the value.
    accessibilityRole: 'adjustable',
    'aria-label': t('attachments.playbackPosition'),
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(durationSec),
    'aria-valuenow': Math.round(positionSec),
    'aria-valuetext': formatDuration(positionSec),
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction({ nativeEvent }) {
      const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
      onSeek(clamp(positionSec + direction * SEEK_STEP_SEC, 0, durationSec));
    },
  };
}
