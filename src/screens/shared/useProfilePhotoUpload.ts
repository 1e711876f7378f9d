import { AppError } from '@domain/errors';
import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadingPhotoProps } from '@/components/media/UploadingPhoto';
import { describeError } from '@/i18n/describe-error';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { usePhotoPicker } from './usePhotoPicker';

interface ProfilePhotoUpload {
  /** Asks for a photo, uploads it and saves it to the account. */
  pickPhoto: () => void;
  pendingPhoto: UploadingPhotoProps | null;
}

export function useProfilePhotoUpload(): ProfilePhotoUpload {
  const { t } = useTranslation();
  const { device, dialogs } = useApplication();
  const { account, photos } = useSession();
  const hasPhoto = useValue(() => account.getAccount().photoPath !== null);
  const [pendingPhoto, setPendingPhoto] = useState<UploadingPhotoProps | null>(null);

  function confirmRetry(error: unknown): Promise<boolean> {
    if (!(error instanceof AppError)) device.crashReporter.recordError(error);
    return dialogs.showConfirmation({
      title: t('media.uploadFailedTitle', { count: 1 }),
      message: describeError(t, error),
      confirmLabel: t('common.tryAgain'),
    });
  }

  async function uploadPhoto(file: PickedFile): Promise<void> {
    const showProgress = (progress: number): void => setPendingPhoto({ uri: file.uri, progress });
    showProgress(0);
    try {
      const photoPath = await photos.uploadPhoto(file, 'profile-photo', showProgress);
      await account.saveChanges({ photoPath });
    } catch (error) {
      if (await confirmRetry(error)) await uploadPhoto(file);
    }
  }

  const pickAction = usePhotoPicker({
    title: t('media.profilePhoto'),
    maxCount: 1,
    isSquare: true,
    async onPick([file]) {
      if (file) await uploadPhoto(file).finally(() => setPendingPhoto(null));
    },
    onRemove: hasPhoto ? () => account.saveChanges({ photoPath: null }) : undefined,
  });

  return { pickPhoto: () => pickAction.run(), pendingPhoto };
}
