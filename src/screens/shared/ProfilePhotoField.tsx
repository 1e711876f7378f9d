import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PersonAvatar } from '@/components/avatars/PersonAvatar';
import { UploadingPhoto } from '@/components/media/UploadingPhoto';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { useSession } from '@/state/session/session.context';

import { useProfilePhotoUpload } from './useProfilePhotoUpload';

const AVATAR_SIZE = 104;

/** Adds, replaces or removes the user's photo, and saves the change at once. */
export function ProfilePhotoField({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { userId, account } = useSession();
  const photoPath = useValue(() => account.getAccount().photoPath);
  const { pickPhoto, pendingPhoto } = useProfilePhotoUpload();
  const isUploading = pendingPhoto !== null;
  const label = t(photoPath === null ? 'media.addPhoto' : 'media.changePhoto');

  return (
    <Touchable aria-label={label} aria-busy={isUploading} onPress={pickPhoto} style={styles.field}>
      <View>
        <View style={styles.avatar}>
          <PersonAvatar id={userId} name={name} photoPath={photoPath} size={AVATAR_SIZE} />
          {pendingPhoto && <UploadingPhoto {...pendingPhoto} />}
        </View>
        <View style={styles.badge}>
          <Icon name="camera" size={18} color="onBrand" />
        </View>
      </View>
      <AppText variant="secondary" weight="semibold" color="accent">
        {isUploading ? t('media.uploading') : label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { alignItems: 'center', alignSelf: 'center', gap: 8, marginTop: 12 },
  avatar: { borderRadius: AVATAR_SIZE / 2, overflow: 'hidden' },
  badge: {
    alignItems: 'center',
    backgroundColor: theme.colors.brand,
    borderColor: theme.colors.background,
    borderRadius: RADII.pill,
    borderWidth: 3,
    bottom: -2,
    height: 38,
    justifyContent: 'center',
    position: 'absolute',
    right: -4,
    width: 38,
  },
}));
