import { useValue } from '@legendapp/state/react';
import { union } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PhotoTile } from '@/components/directory/PhotoTile';
import { ProgressRing } from '@/components/media/ProgressRing';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { RADII } from '@/constants/layout';
import { type MenuItem, useMenu } from '@/screens/shared/useMenu';
import { useApplication } from '@/state/application/application.context';
import type { QueuedPhoto } from '@/state/business/photo-upload-queue';
import { useSession } from '@/state/session/session.context';

export const PHOTO_TILE_SIZE = 80;

/** The largest text scale at which the cover label fits the tile. */
const MAX_COVER_LABEL_SCALE = 1.4;

function useRemoveItem(objectPath: string): MenuItem {
  const { t } = useTranslation();
  const { business } = useSession();
  return {
    value: 'remove',
    icon: 'trash-can-outline',
    label: t('media.removePhoto'),
    isDestructive: true,
    onSelect: () => business.removePhoto(objectPath),
  };
}

interface DraftPhotoTileProps {
  objectPath: string;
  label: string;
  isCover: boolean;
}

export function DraftPhotoTile({ objectPath, label, isCover }: DraftPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { getDraft, editDraft } = useSession().business;
  const removeItem = useRemoveItem(objectPath);
  const coverItem: MenuItem = {
    value: 'cover',
    icon: 'star-outline',
    label: t('businessForm.useAsCover'),
    // An upload can finish while the menu is open, so this reads the current list.
    onSelect: () => editDraft({ photoPaths: union([objectPath], getDraft().photoPaths) }),
  };
  const openMenu = useMenu(label, isCover ? [removeItem] : [coverItem, removeItem]);

  return (
    <PhotoTile
      objectPath={objectPath}
      label={isCover ? `${label}, ${t('businessForm.cover')}` : label}
      size={PHOTO_TILE_SIZE}
      onPress={openMenu}
    >
      {isCover && (
        <View style={styles.coverLabel}>
          <AppText
            variant="caption"
            weight="semibold"
            color="accent"
            isCentered
            maxFontSizeMultiplier={MAX_COVER_LABEL_SCALE}
          >
            {t('businessForm.cover')}
          </AppText>
        </View>
      )}
    </PhotoTile>
  );
}

interface QueuedPhotoTileProps {
  photo: QueuedPhoto;
  label: string;
}

export function QueuedPhotoTile({ photo, label }: QueuedPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { objectPath, errorCode } = photo;
  const { photoQueue } = useSession().business;
  const isOnline = useValue(useApplication().deviceStatus.isOnline$);
  const progress = useValue(() => photoQueue.getProgress(objectPath));
  const removeItem = useRemoveItem(objectPath);
  const retryItem: MenuItem = {
    value: 'retry',
    icon: 'refresh',
    label: t('common.tryAgain'),
    onSelect: () => photoQueue.retryUpload(objectPath),
  };
  const openMenu = useMenu(label, errorCode ? [retryItem, removeItem] : [removeItem]);
  const statusText = errorCode ? t('media.uploadFailedTitle', { count: 1 }) : t('media.uploading');

  function renderStatus(): ReactNode {
    if (errorCode) return <Icon name="alert-circle-outline" size={32} color="onImage" />;
    if (!isOnline) return <Icon name="clock-outline" size={32} color="onImage" />;
    if (progress === 0) return <Spinner color="onImage" />;
    return <ProgressRing progress={progress} label={statusText} size={36} />;
  }

  return (
    <PhotoTile
      objectPath={objectPath}
      label={`${label}, ${statusText}`}
      size={PHOTO_TILE_SIZE}
      onPress={openMenu}
    >
      <View aria-hidden style={styles.scrim}>
        <View style={styles.status}>{renderStatus()}</View>
      </View>
    </PhotoTile>
  );
}

const styles = StyleSheet.create((theme) => ({
  coverLabel: {
    backgroundColor: theme.colors.accentContainer,
    bottom: 0,
    paddingVertical: 2,
    position: 'absolute',
    width: '100%',
  },
  status: { backgroundColor: theme.colors.viewerBar, borderRadius: RADII.pill, padding: 4 },
  scrim: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    backgroundColor: theme.colors.scrim,
    justifyContent: 'center',
  },
}));
