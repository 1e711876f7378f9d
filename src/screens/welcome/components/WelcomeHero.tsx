import { BUNDLED_CATEGORIES } from '@domain/category';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BusinessTile } from '@/components/avatars/BusinessTile';
import { AppText } from '@/components/ui/AppText';
import { SCREEN_MARGIN } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';

const FEATURED_CATEGORY_IDS = [
  'plumbing',
  'air-conditioning',
  'photography',
  'cakes',
  'electrical',
];
const TILE_SIZE = 64;

/** The content width at which the headline and the tiles have their full size. */
const FULL_SIZE_WIDTH = 372;

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const scale = Math.min((useWindowDimensions().width - 2 * SCREEN_MARGIN) / FULL_SIZE_WIDTH, 1);
  return (
    <View style={styles.hero}>
      <AppText role="heading" variant="display" style={styles.headline(scale)}>
        {t('auth.headlineStart')}
        <AppText variant="display" color="accent" style={styles.headline(scale)}>
          {t('auth.headlineEnd')}
        </AppText>
      </AppText>
      <AppText color="foregroundMuted">{t('auth.tagline')}</AppText>
      <View style={styles.tiles}>
        {FEATURED_CATEGORY_IDS.map((categoryId) => (
          <BusinessTile
            key={categoryId}
            category={BUNDLED_CATEGORIES.find(({ id }) => id === categoryId)}
            size={Math.floor(TILE_SIZE * scale)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 12 },
  headline: (scale: number) => ({
    fontSize: TEXT_VARIANTS.display.fontSize * scale,
    lineHeight: (TEXT_VARIANTS.display.lineHeight + 4) * scale,
  }),
  tiles: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 8,
  },
});
