import type { ProviderListing } from '@domain/directory';
import { useValue } from '@legendapp/state/react';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { CategoryGradient, getCategoryIcon } from '@/components/avatars/CategoryGradient';
import { StoredImage } from '@/components/media/StoredImage';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/state/session/session.context';

import { TOOLBAR_HEIGHT } from './ProviderToolbar';

/** The height below the status bar. */
export const COVER_HEIGHT = 200;
/** The height of the cover that the profile's body overlaps. */
export const COVER_OVERLAP = 44;

interface ProviderCoverProps {
  provider: ProviderListing;
  onOpenPhoto: () => void;
}

export function ProviderCover({ provider, onOpenPhoto }: ProviderCoverProps): ReactNode {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const insets = useSafeAreaInsets();
  const { categories } = useSession();
  const category = useValue(() => categories.getCategory(provider.categoryId));
  const [coverPath] = provider.photoPaths;
  return (
    <View style={styles.cover(insets.top)}>
      <CategoryGradient category={category} />
      <View style={styles.watermark}>
        <Icon name={getCategoryIcon(category)} size={180} color="onImage" />
      </View>
      {coverPath !== undefined && (
        <Touchable
          aria-label={t('provider.coverLabel')}
          onPress={() => onOpenPhoto()}
          style={styles.photo}
        >
          <StoredImage objectPath={coverPath} variant="original" />
          {/* The gradient keeps the light status bar legible on a bright photo. */}
          <LinearGradient
            colors={[theme.colors.scrim, theme.colors.transparent]}
            style={{ height: insets.top + TOOLBAR_HEIGHT / 2 }}
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: (topInset: number) => ({ height: topInset + COVER_HEIGHT, overflow: 'hidden' }),
  watermark: { bottom: 8, opacity: 0.2, position: 'absolute', right: 40 },
  photo: { flex: 1 },
});
