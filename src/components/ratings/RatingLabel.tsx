import { formatAverageStars, type Rating } from '@domain/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLanguage } from '@/i18n/useLanguage';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface RatingLabelProps {
  rating: Rating;
  maxTextScale: number;
}

/** A star with "4.9 (38)", or "New" for a provider without reviews. */
export function RatingLabel({ rating, maxTextScale }: RatingLabelProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (rating.reviewCount === 0) {
    return (
      <AppText variant="secondary" color="foregroundMuted" maxFontSizeMultiplier={maxTextScale}>
        {t('reviews.new')}
      </AppText>
    );
  }

  const average = formatAverageStars(rating, language);
  return (
    <View
      role="img"
      aria-label={t('reviews.ratingLabel', { average, count: rating.reviewCount })}
      style={styles.label}
    >
      <Icon name="star" size={16} color="star" />
      <AppText variant="secondary" color="foregroundMuted" maxFontSizeMultiplier={maxTextScale}>
        {average} ({rating.reviewCount})
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ label: { alignItems: 'center', flexDirection: 'row', gap: 3 } });
