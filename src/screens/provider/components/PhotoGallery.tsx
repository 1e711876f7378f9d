import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PhotoTile } from '@/components/directory/PhotoTile';
import { AppText } from '@/components/ui/AppText';
import { SCREEN_MARGIN } from '@/constants/layout';

const TILE_SIZE = 124;

interface PhotoGalleryProps {
  photoPaths: string[];
  onOpenPhoto: (index: number) => void;
}

export function PhotoGallery({ photoPaths, onOpenPhoto }: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {t('provider.photos')}
      </AppText>
      <View style={styles.fullWidth}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View style={styles.photos}>
            {photoPaths.map((objectPath, index) => (
              <PhotoTile
                key={objectPath}
                objectPath={objectPath}
                label={t('provider.photoLabel', { position: index + 1, total: photoPaths.length })}
                size={TILE_SIZE}
                onPress={() => onOpenPhoto(index)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingVertical: 4 },
  fullWidth: { marginHorizontal: -SCREEN_MARGIN },
  photos: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
