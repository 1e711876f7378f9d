import { PROVIDER_LIMITS } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n/describe-error';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import { usePhotoPicker } from '@/screens/shared/usePhotoPicker';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

export interface PhotoImport {
  pickPhotos: () => void;
  isImporting: boolean;
}

export function usePhotoImport(): PhotoImport {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  const { getPhotoCount, photoQueue } = useSession().business;
  const photoCount = useValue(getPhotoCount);
  const isImporting = useValue(photoQueue.isImporting);

  /** An unreadable file does not prevent the import of the others. */
  async function importFiles(files: PickedFile[]): Promise<void> {
    const showError = (error: unknown): void => toasts.showToast(describeError(t, error));
    await Promise.all(files.map((file) => photoQueue.enqueuePhoto(file).catch(showError)));
  }

  const pickAction = usePhotoPicker({
    title: t('media.addPhotos'),
    maxCount: PROVIDER_LIMITS.maxPhotoCount - photoCount,
    onPick: importFiles,
  });
  return { pickPhotos: pickAction.run, isImporting };
}
