import { type ReactNode, use, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, type Tone, TONES } from '@/constants/colors';
import { createCorners, RADII, SCREEN_MARGIN, SHORT_WINDOW_HEIGHT } from '@/constants/layout';

import { BottomInsetContext } from '../layout/bottom-inset.context';
import { AppScrollView } from '../ui/AppScrollView';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';

const TILE_SIZE = 108;
const COMPACT_TILE_SIZE = 64;
const RING_PADDING = 28;
const MIN_TOTAL_SPACING = 52;

/** The free height, besides the text and the buttons, that the full-size illustration needs. */
const MIN_FREE_HEIGHT = TILE_SIZE + 2 * RING_PADDING + MIN_TOTAL_SPACING;

type Action = Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  primaryAction?: Action;
  secondaryAction?: Action;
}

/** Replaces a screen's content with the reason that there is none, and the next action. */
export function EmptyView({
  icon,
  title,
  message,
  tone = 'accent',
  primaryAction,
  secondaryAction,
}: EmptyViewProps): ReactNode {
  const { content, container } = TONES[tone];
  const bottomInset = use(BottomInsetContext);
  const { height: windowHeight } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(windowHeight);
  const [bodyHeight, setBodyHeight] = useState(0);
  // Large text or the keyboard can leave too little height in a window of any size.
  const isCompact =
    windowHeight <= SHORT_WINDOW_HEIGHT || viewportHeight - bodyHeight < MIN_FREE_HEIGHT;
  const tileSize = isCompact ? COMPACT_TILE_SIZE : TILE_SIZE;
  return (
    <AppScrollView
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height - bottomInset)}
    >
      <View style={!isCompact && styles.ring}>
        <View style={styles.tile(container, tileSize)}>
          <Icon name={icon} size={tileSize / 2} color={content} />
        </View>
      </View>
      <View
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
        style={styles.body}
      >
        <View style={styles.text}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="secondary" color="foregroundMuted" isCentered>
              {message}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>
          {primaryAction && <Button {...primaryAction} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </View>
      </View>
    </AppScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    alignItems: 'center',
    gap: 20,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SCREEN_MARGIN,
  },
  ring: {
    borderColor: theme.colors.border,
    borderRadius: RADII.pill,
    borderStyle: 'dashed',
    borderWidth: 1,
    padding: RING_PADDING,
  },
  tile: (container: ColorName, size: number) => ({
    ...createCorners(size / 2, size / 2, size / 8, size / 2),
    alignItems: 'center',
    backgroundColor: theme.colors[container],
    height: size,
    justifyContent: 'center',
    width: size,
  }),
  body: { gap: 20, maxWidth: 340, width: '100%' },
  text: { gap: 8 },
  actions: { alignSelf: 'center', gap: 4, maxWidth: '100%', minWidth: 220 },
}));
