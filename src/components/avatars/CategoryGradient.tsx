import type { Category } from '@domain/category';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, isIconName } from '../ui/Icon';

const DEFAULT_HUE = 158;

/** `category` is undefined for one that the server added after the app fetched its catalog. */
export function getCategoryIcon(category: Category | undefined): IconName {
  return category && isIconName(category.icon) ? category.icon : 'storefront';
}

/** Fills its parent with the gradient of the category's hue. */
export function CategoryGradient({ category }: { category: Category | undefined }): ReactNode {
  const hue = category?.hue ?? DEFAULT_HUE;
  return (
    <LinearGradient
      colors={[`hsl(${hue}, 68%, 52%)`, `hsl(${hue + 8}, 70%, 34%)`]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
