import { PROVIDER_LIMITS } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { useSession } from '@/state/session/session.context';

import type { PhotoImport } from '../photo-import.flows';
import { DraftPhotoTile, PHOTO_TILE_SIZE, QueuedPhotoTile } from './PhotoTiles';

interface PhotosFieldProps {
  photoImport: PhotoImport;
  isInvalid: boolean;
}

export function PhotosField({ photoImport, isInvalid }: PhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const { getDraft, getPhotoCount, photoQueue } = useSession().business;
  const photoPaths = useValue(() => getDraft().photoPaths);
  const queuedPhotos = useValue(photoQueue.listPhotos);
  const itemCount = useValue(getPhotoCount);
  const limit = PROVIDER_LIMITS.maxPhotoCount;
  const uploadErrorCode = queuedPhotos.find(({ errorCode }) => errorCode !== null)?.errorCode;
  const getLabel = (index: number): string =>
    t('provider.photoLabel', { position: index + 1, total: itemCount });

  return (
    <View style={styles.field}>
      <SectionLabel>
        {t('businessForm.countedLabel', { label: t('provider.photos'), itemCount, limit })}
      </SectionLabel>
      <View style={styles.tiles}>
        {photoPaths.map((objectPath, index) => (
          <DraftPhotoTile
            key={objectPath}
            objectPath={objectPath}
            label={getLabel(index)}
            isCover={index === 0}
          />
        ))}
        {queuedPhotos.map((photo, index) => (
          <QueuedPhotoTile
            key={photo.objectPath}
            photo={photo}
            label={getLabel(photoPaths.length + index)}
          />
        ))}
        {itemCount < limit && (
          <Touchable
            aria-label={t('media.addPhotos')}
            aria-busy={photoImport.isImporting}
            onPress={() => photoImport.pickPhotos()}
            style={styles.addTile}
          >
            {photoImport.isImporting ? (
              <Spinner />
            ) : (
              <Icon name="camera-plus-outline" size={28} color="accent" />
            )}
          </Touchable>
        )}
      </View>
      {uploadErrorCode && (
        <FieldError
          message={t('businessForm.uploadFailed', { reason: t(`errors.${uploadErrorCode}`) })}
        />
      )}
      {isInvalid && <FieldError message={t('businessForm.photosInvalid')} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  addTile: {
    alignItems: 'center',
    borderColor: theme.colors.accent,
    borderRadius: RADII.field,
    borderStyle: 'dashed',
    borderWidth: 1,
    height: PHOTO_TILE_SIZE,
    justifyContent: 'center',
    width: PHOTO_TILE_SIZE,
  },
}));
