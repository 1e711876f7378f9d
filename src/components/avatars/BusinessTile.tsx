import type { Category } from '@domain/category';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { createBrandCorners } from '@/constants/layout';

import { StoredImage } from '../media/StoredImage';
import { Icon } from '../ui/Icon';
import { CategoryGradient, getCategoryIcon } from './CategoryGradient';

interface BusinessTileProps {
  category: Category | undefined;
  photoPath?: string | null;
  size: number;
}

export function BusinessTile({ category, photoPath, size }: BusinessTileProps): ReactNode {
  return (
    <View aria-hidden style={styles.tile(size)}>
      <CategoryGradient category={category} />
      <Icon name={getCategoryIcon(category)} size={size / 2} color="onImage" />
      {photoPath ? <StoredImage objectPath={photoPath} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: (size: number) => ({
    ...createBrandCorners(size * 0.75),
    alignItems: 'center',
    height: size,
    justifyContent: 'center',
    overflow: 'hidden',
    width: size,
  }),
});
