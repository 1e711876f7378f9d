import { type Category, getCategoryName } from '@domain/category';
import type { ProviderSummary } from '@domain/directory';
import { computeDistanceKm, type Coordinates, formatDistanceLabel } from '@domain/geo';
import { filterActivePromotions } from '@domain/promotion';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { MAX_COMPACT_TEXT_SCALE, MAX_ROW_TEXT_SCALE } from '@/constants/typography';
import { useLanguage } from '@/i18n/useLanguage';

import { BusinessTile } from '../avatars/BusinessTile';
import { ListSkeleton } from '../feedback/Skeleton';
import { RatingLabel } from '../ratings/RatingLabel';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

const TILE_SIZE = 72;

/** The height at the default text size. */
export const PROVIDER_ROW_HEIGHT = 94;

export interface ProviderRowProps {
  provider: ProviderSummary;
  category: Category | undefined;
  /** The point from which the distance is measured. */
  center: Coordinates | null;
  /** Truncates the text earlier and limits its scale, for a card that covers other content. */
  isCompact?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ProviderRow({
  provider,
  category,
  center,
  isCompact = false,
  onPress,
  style,
}: ProviderRowProps): ReactNode {
  const language = useLanguage();
  const [promotion] = filterActivePromotions(provider.promotions, provider.timeZone, new Date());
  const categoryName = category && getCategoryName(category, language);
  const maxTextScale = isCompact ? MAX_COMPACT_TEXT_SCALE : MAX_ROW_TEXT_SCALE;
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      <BusinessTile category={category} photoPath={provider.photoPaths[0]} size={TILE_SIZE} />
      <View style={styles.details}>
        <View style={styles.line}>
          <AppText
            weight="semibold"
            numberOfLines={isCompact ? 2 : 3}
            maxFontSizeMultiplier={maxTextScale}
            style={styles.name}
          >
            {provider.name}
          </AppText>
          {center && (
            <AppText
              variant="secondary"
              weight="semibold"
              color="accent"
              maxFontSizeMultiplier={maxTextScale}
            >
              {formatDistanceLabel(computeDistanceKm(center, provider), language)}
            </AppText>
          )}
        </View>
        <AppText
          variant="secondary"
          color="foregroundMuted"
          numberOfLines={isCompact ? 1 : 2}
          maxFontSizeMultiplier={maxTextScale}
        >
          {[categoryName, provider.areaLabel].filter(Boolean).join(' · ')}
        </AppText>
        <View style={styles.highlights}>
          <RatingLabel rating={provider.rating} maxTextScale={maxTextScale} />
          {promotion && <Tag label={promotion.title} tone="promotion" icon="tag-outline" />}
        </View>
      </View>
    </Touchable>
  );
}

export function ProviderListSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return <ListSkeleton rowCount={rowCount} avatarSize={TILE_SIZE} avatarRadius={RADII.card} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 11,
  },
  details: { flex: 1, gap: 3 },
  line: { alignItems: 'baseline', columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
  // At a large text size the distance exceeds the remaining width, and moves below the name.
  name: { flexGrow: 1, width: '68%' },
  highlights: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 3,
  },
});
