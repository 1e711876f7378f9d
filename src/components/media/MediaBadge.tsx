import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName, ColorPair } from '@/constants/colors';
import { RADII } from '@/constants/layout';

import { Icon, type IconName } from '../ui/Icon';

export const MEDIA_BADGE_SIZE = 48;

export const MEDIA_BADGE_COLORS = {
  onImage: { content: 'onImage', container: 'viewerBar' },
  onBubble: { content: 'accent', container: 'background' },
} satisfies Record<string, ColorPair>;

export type MediaBadgeVariant = keyof typeof MEDIA_BADGE_COLORS;

interface MediaBadgeProps {
  icon: IconName;
  variant: MediaBadgeVariant;
}

/** A round icon that shows what a tap on an attachment does. */
export function MediaBadge({ icon, variant }: MediaBadgeProps): ReactNode {
  const { content, container } = MEDIA_BADGE_COLORS[variant];
  return (
    <View style={styles.badge(container)}>
      <Icon name={icon} color={content} size={icon === 'play' ? 30 : 24} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (container: ColorName) => ({
    alignItems: 'center',
    backgroundColor: theme.colors[container],
    borderRadius: RADII.pill,
    height: MEDIA_BADGE_SIZE,
    justifyContent: 'center',
    width: MEDIA_BADGE_SIZE,
  }),
}));
