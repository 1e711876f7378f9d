import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RADII } from '@/constants/layout';

import { StoredImage } from '../media/StoredImage';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PhotoTileProps {
  objectPath: string;
  label: string;
  size: number;
  onPress: () => void;
  /** Absolutely positioned content above the photo. */
  children?: ReactNode;
}

/** The square thumbnail of a business photo. */
export function PhotoTile(props: PhotoTileProps): ReactNode {
  const { objectPath, label, size, onPress, children } = props;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile(size)}>
      <Icon name="image-outline" color="foregroundMuted" />
      <StoredImage objectPath={objectPath} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (size: number) => ({
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.field,
    height: size,
    justifyContent: 'center',
    overflow: 'hidden',
    width: size,
  }),
}));
