import type { ProviderListing } from '@domain/directory';
import { filterActivePromotions } from '@domain/promotion';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { PhotoPager } from '@/components/media/PhotoPager';
import { AppText } from '@/components/ui/AppText';
import { createCorners, RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useCategoryPath } from '@/screens/shared/useCategoryPath';

import { useProviderRating } from '../provider.flows';
import { OfferingList } from './OfferingList';
import { PhotoGallery } from './PhotoGallery';
import { PromotionCard } from './PromotionCard';
import { COVER_HEIGHT, COVER_OVERLAP, ProviderCover } from './ProviderCover';
import { ProviderDetails } from './ProviderDetails';
import { ProviderReviews } from './ProviderReviews';
import { ProviderToolbar, TOOLBAR_HEIGHT, type ToolbarAction } from './ProviderToolbar';

/** The scroll offset at which the body reaches the toolbar. */
const COLLAPSE_OFFSET = COVER_HEIGHT - COVER_OVERLAP - TOOLBAR_HEIGHT;

interface ProviderProfileProps {
  provider: ProviderListing;
  toolbarActions?: ToolbarAction[];
  /** Shown under the name. */
  notice?: ReactNode;
  /** Secondary actions, shown under the location and the hours. */
  chips?: ReactNode;
  /** The content of the action bar. */
  buttons: ReactNode;
}

export function ProviderProfile(props: ProviderProfileProps): ReactNode {
  const { provider, toolbarActions = [], notice, chips, buttons } = props;
  const categoryPath = useCategoryPath(provider.categoryId);
  const rating = useProviderRating(provider);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [openPhotoIndex, setOpenPhotoIndex] = useState<number | null>(null);
  const promotions = filterActivePromotions(provider.promotions, provider.timeZone, new Date());

  return (
    <Screen edges={['bottom']}>
      <ProviderToolbar title={provider.name} actions={toolbarActions} isOpaque={isCollapsed} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
      >
        <ProviderCover provider={provider} onOpenPhoto={() => setOpenPhotoIndex(0)} />
        <View style={styles.body}>
          <View>
            <AppText role="heading" variant="title" style={styles.name}>
              {provider.name}
            </AppText>
            <AppText variant="secondary" color="foregroundMuted">
              {categoryPath}
            </AppText>
          </View>
          {notice}
          <ProviderDetails provider={{ ...provider, rating }} />
          {chips && <View style={styles.chips}>{chips}</View>}
          {promotions.map((promotion) => (
            <PromotionCard key={promotion.id} promotion={promotion} />
          ))}
          {provider.photoPaths.length > 1 && (
            <PhotoGallery photoPaths={provider.photoPaths} onOpenPhoto={setOpenPhotoIndex} />
          )}
          <OfferingList kind="service" offerings={provider.offerings} />
          <OfferingList kind="product" offerings={provider.offerings} />
          {rating.reviewCount > 0 && <ProviderReviews providerId={provider.id} />}
        </View>
      </ScrollView>
      <ActionBar>{buttons}</ActionBar>
      {openPhotoIndex !== null && (
        <PhotoPager
          photoPaths={provider.photoPaths}
          initialIndex={openPhotoIndex}
          title={provider.name}
          onClose={() => setOpenPhotoIndex(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  body: {
    ...createCorners(RADII.sheet, COVER_OVERLAP, 0, 0),
    backgroundColor: theme.colors.background,
    gap: 12,
    marginTop: -COVER_OVERLAP,
    padding: SCREEN_MARGIN,
  },
  name: { fontSize: 26, lineHeight: 34 },
  chips: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
}));
