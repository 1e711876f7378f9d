import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { StoredImage } from '@/components/media/StoredImage';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';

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
              <Touchable
                key={objectPath}
                aria-label={t('provider.photoLabel', {
                  position: index + 1,
                  total: photoPaths.length,
                })}
                onPress={() => onOpenPhoto(index)}
                style={styles.photo}
              >
                <Icon name="image-outline" color="foregroundMuted" />
                <StoredImage objectPath={objectPath} />
              </Touchable>
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: 10, paddingVertical: 4 },
  fullWidth: { marginHorizontal: -SCREEN_MARGIN },
  photos: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN },
  photo: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.field,
    height: 112,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 132,
  },
}));
