import { STAR_VALUES } from '@domain/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '../ui/Icon';

function getStarIcon(starValue: number, stars: number): IconName {
  const roundedStars = Math.round(stars * 2) / 2;
  if (roundedStars >= starValue) return 'star';
  return roundedStars > starValue - 1 ? 'star-half-full' : 'star-outline';
}

/** Five stars that show `stars` to the nearest half. */
export function StarRow({ stars, size = 16 }: { stars: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { count: stars })}
      style={styles.row}
    >
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, stars)} size={size} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
