import Slider from '@react-native-community/slider';
import { useEvent, useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useSeekAccessibilityProps } from '@/components/media/useSeekAccessibilityProps';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { darkColors } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { formatDuration } from '@/i18n/format-time';

const SLIDER_STYLE = { height: MIN_TOUCH_SIZE };

/** The pager's gestures cover the video, so the system's controls would receive no touches. */
export function VideoControls({ player }: { player: VideoPlayer }): ReactNode {
  const { t } = useTranslation();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [positionSec, setPositionSec] = useState(0);
  const [durationSec, setDurationSec] = useState(0);
  const [isSliding, setIsSliding] = useState(false);

  function seekTo(targetSec: number): void {
    player.seekBy(targetSec - player.currentTime);
    setPositionSec(targetSec);
    setIsSliding(false);
  }

  const seekAccessibilityProps = useSeekAccessibilityProps({
    positionSec,
    durationSec,
    onSeek: seekTo,
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // The duration is NaN until the player has read it.
    setDurationSec(player.duration || 0);
    if (!isSliding) setPositionSec(currentTime);
  });

  useEventListener(player, 'playToEnd', () => {
    player.pause();
    seekTo(0);
  });

  if (status === 'error') {
    return (
      <AppText role="alert" variant="secondary" color="onImage" isCentered style={styles.error}>
        {t('attachments.playbackFailed')}
      </AppText>
    );
  }
  return (
    <View style={styles.controls}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'attachments.pause' : 'attachments.play')}
        variant="onImage"
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <AppText variant="caption" color="onImage" style={styles.time}>
        {formatDuration(positionSec)}
      </AppText>
      {/* A screen reader's adjustment of the Slider itself does not call onSlidingComplete. */}
      <View {...seekAccessibilityProps} style={styles.track}>
        <View aria-hidden>
          <Slider
            value={positionSec}
            maximumValue={durationSec || 1}
            onSlidingStart={() => setIsSliding(true)}
            onSlidingComplete={seekTo}
            minimumTrackTintColor={darkColors.brand}
            maximumTrackTintColor={darkColors.foregroundMuted}
            thumbTintColor={darkColors.onImage}
            tapToSeek
            style={SLIDER_STYLE}
          />
        </View>
      </View>
      <AppText variant="caption" color="onImage" style={styles.time}>
        {formatDuration(Math.round(durationSec))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingRight: 14 },
  track: { flex: 1 },
  time: { fontVariant: ['tabular-nums'], minWidth: 28 },
  error: { padding: 14 },
});
