import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, type Tone, TONES } from '@/constants/colors';
import { createCorners, RADII, SCREEN_MARGIN, SHORT_WINDOW_HEIGHT } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';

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
  const isCompact = useWindowDimensions().height <= SHORT_WINDOW_HEIGHT;
  const emblemSize = isCompact ? 64 : 108;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={!isCompact && styles.ring}>
        <View style={styles.emblem(container, emblemSize)}>
          <Icon name={icon} size={emblemSize / 2} color={content} />
        </View>
      </View>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 20,
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
  },
  ring: {
    borderColor: theme.colors.border,
    borderRadius: RADII.pill,
    borderStyle: 'dashed',
    borderWidth: 1,
    padding: 28,
  },
  emblem: (container: ColorName, size: number) => ({
    ...createCorners(size / 2, size / 2, size / 8, size / 2),
    alignItems: 'center',
    backgroundColor: theme.colors[container],
    height: size,
    justifyContent: 'center',
    width: size,
  }),
  text: { gap: 8, maxWidth: 300 },
  actions: { gap: 4, maxWidth: '100%', minWidth: 220 },
}));
