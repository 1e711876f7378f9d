import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { StoredImage } from '../media/StoredImage';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { computeHue, getInitials } from './avatar-identity';

interface PersonAvatarProps {
  /** Selects the color, so that it stays the same when the name changes. */
  id: string;
  name: string;
  photoPath?: string | null;
  size: number;
}

export function PersonAvatar({ id, name, photoPath, size }: PersonAvatarProps): ReactNode {
  const hue = computeHue(id);
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle(size), initials !== '' && styles.tinted(hue)]}>
      {initials === '' ? (
        <Icon name="account" size={size * 0.55} color="foregroundMuted" />
      ) : (
        <AppText weight="semibold" allowFontScaling={false} style={styles.initials(size, hue)}>
          {initials}
        </AppText>
      )}
      {photoPath ? <StoredImage objectPath={photoPath} /> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number) => ({
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: size / 2,
    height: size,
    justifyContent: 'center',
    overflow: 'hidden',
    width: size,
  }),
  tinted: (hue: number) => ({ backgroundColor: `hsl(${hue}, 62%, 88%)` }),
  initials: (size: number, hue: number) => ({
    color: `hsl(${hue}, 60%, 22%)`,
    fontSize: size * 0.36,
    lineHeight: size * 0.5,
  }),
}));
