import type { Category } from '@domain/category';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { createCorners } from '@/constants/layout';

import { CategoryGradient, getCategoryIcon } from '../avatars/CategoryGradient';
import { Icon, type IconName } from '../ui/Icon';

const HEAD_SIZES = { regular: 38, large: 52 };

/** A marker's bitmap is clipped to its bounds, so the bounds include room for the shadow. */
const SHADOW_MARGIN = 4;

/** The distance by which the corner of a rotated square extends past its inscribed circle. */
const TIP_RATIO = (Math.SQRT2 - 1) / 2;

interface MapPinProps {
  /** Without a category, the pin has the brand's hue. */
  category?: Category;
  icon?: IconName;
  size?: keyof typeof HEAD_SIZES;
}

/** A pin whose tip is at the bottom center of its bounds. */
export function MapPin({ category, icon, size = 'regular' }: MapPinProps): ReactNode {
  const headSize = HEAD_SIZES[size];
  return (
    <View aria-hidden style={styles.bounds(headSize)}>
      <View style={styles.head(headSize)}>
        <View style={styles.outline(headSize)}>
          <View style={styles.fill(headSize)}>
            <CategoryGradient category={category} />
          </View>
        </View>
        <View>
          <Icon name={icon ?? getCategoryIcon(category)} size={headSize / 2} color="onImage" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bounds: (size: number) => ({
    paddingBottom: Math.round(size * TIP_RATIO),
    paddingHorizontal: SHADOW_MARGIN,
    paddingTop: SHADOW_MARGIN,
  }),
  head: (size: number) => ({
    alignItems: 'center',
    height: size,
    justifyContent: 'center',
    width: size,
  }),
  outline: (size: number) => ({
    ...createCorners(size / 2, size / 2, 3, size / 2),
    backgroundColor: theme.colors.onImage,
    boxShadow: '0 0 4px rgba(0, 0, 0, 0.3)',
    height: size,
    padding: 2,
    position: 'absolute',
    transform: [{ rotate: '45deg' }],
    width: size,
  }),
  fill: (size: number) => ({
    ...createCorners(size / 2, size / 2, 2, size / 2),
    flex: 1,
    overflow: 'hidden',
  }),
}));
