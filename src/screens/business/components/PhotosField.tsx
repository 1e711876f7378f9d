import { PROVIDER_LIMITS } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import { without } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { StoredImage } from '@/components/media/StoredImage';
import { UploadingPhoto } from '@/components/media/UploadingPhoto';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { type MenuItem, useMenu } from '@/screens/shared/useMenu';
import type { PhotoUpload } from '@/screens/shared/usePhotoUpload';
import { useSession } from '@/state/session/session.context';

const TILE_SIZE = 80;

interface PhotosFieldProps {
  upload: PhotoUpload;
  isInvalid: boolean;
}

export function PhotosField({ upload, isInvalid }: PhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const photoPaths = useValue(() => business.getDraft().photoPaths);
  const limit = PROVIDER_LIMITS.maxPhotoCount;
  const itemCount = photoPaths.length;
  return (
    <View style={styles.field}>
      <SectionLabel>
        {t('business.countedLabel', { label: t('provider.photos'), itemCount, limit })}
      </SectionLabel>
      <View style={styles.tiles}>
        {photoPaths.map((objectPath, index) => (
          <PhotoTile
            key={objectPath}
            objectPath={objectPath}
            label={t('provider.photoLabel', { position: index + 1, total: itemCount })}
            isCover={index === 0}
          />
        ))}
        {upload.pendingPhotos.map((photo) => (
          <View key={photo.uri} style={styles.tile}>
            <UploadingPhoto {...photo} />
          </View>
        ))}
        {itemCount < limit && !upload.isUploading && (
          <Touchable
            aria-label={t('media.addPhotos')}
            onPress={() => upload.pickPhotos(limit - itemCount, business.getDiscardSignal())}
            style={[styles.tile, styles.addTile]}
          >
            <Icon name="camera-plus-outline" size={28} color="accent" />
          </Touchable>
        )}
      </View>
      {isInvalid && <FieldError message={t('business.photosInvalid')} />}
    </View>
  );
}

interface PhotoTileProps {
  objectPath: string;
  label: string;
  isCover: boolean;
}

function PhotoTile({ objectPath, label, isCover }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { getDraft, editDraft } = useSession().business;
  // An upload can finish while the menu is open, so each command reads the current list.
  const listOtherPaths = (): string[] => without(getDraft().photoPaths, objectPath);
  const coverItem: MenuItem = {
    value: 'cover',
    icon: 'star-outline',
    label: t('business.useAsCover'),
    onSelect: () => editDraft({ photoPaths: [objectPath, ...listOtherPaths()] }),
  };
  const removeItem: MenuItem = {
    value: 'remove',
    icon: 'trash-can-outline',
    label: t('media.removePhoto'),
    isDestructive: true,
    onSelect: () => editDraft({ photoPaths: listOtherPaths() }),
  };
  const openMenu = useMenu(label, isCover ? [removeItem] : [coverItem, removeItem]);

  return (
    <Touchable aria-label={label} onPress={() => openMenu()} style={styles.tile}>
      <Icon name="image-outline" color="foregroundMuted" />
      <StoredImage objectPath={objectPath} />
      {isCover && (
        <View style={styles.coverTag}>
          <Tag label={t('business.cover')} tone="accent" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.field,
    height: TILE_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    width: TILE_SIZE,
  },
  addTile: {
    backgroundColor: theme.colors.background,
    borderColor: theme.colors.accent,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  coverTag: { bottom: 4, left: 4, maxWidth: TILE_SIZE - 8, position: 'absolute' },
}));
