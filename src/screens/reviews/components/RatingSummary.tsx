import { computeAverageStars, formatAverageStars, type Rating } from '@domain/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { StarRow } from '@/components/ratings/StarRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/layout';
import { useLanguage } from '@/i18n/useLanguage';

export function RatingSummary({ rating }: { rating: Rating }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.summary}>
      <View style={styles.totals}>
        <AppText variant="display">{formatAverageStars(rating, language)}</AppText>
        <View style={styles.text}>
          <StarRow stars={computeAverageStars(rating)} size={22} />
          <AppText variant="secondary" color="foregroundMuted">
            {t('reviews.count', { count: rating.reviewCount })}
          </AppText>
        </View>
      </View>
      <View style={styles.source}>
        <Icon name="check-decagram-outline" size={20} color="accent" />
        <AppText variant="secondary" color="foregroundMuted" style={styles.text}>
          {t('reviews.source')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: {
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.card,
    gap: 8,
    marginBottom: 4,
    padding: 16,
  },
  totals: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  source: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
}));
