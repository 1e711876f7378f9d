import { PROVIDER_LIMITS } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n/describe-error';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import { usePhotoPicker } from '@/screens/shared/usePhotoPicker';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

export interface PhotoImport {
  pickPhotos: () => void;
  /** True while selected photos are being encoded, before they enter the upload queue. */
  isImporting: boolean;
}

export function usePhotoImport(): PhotoImport {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  const { getPhotoCount, photoQueue } = useSession().business;
  const photoCount = useValue(getPhotoCount);
  const [isImporting, setIsImporting] = useState(false);

  /** An unreadable file does not prevent the import of the others. */
  async function importFiles(files: PickedFile[]): Promise<void> {
    setIsImporting(true);
    for (const file of files) {
      await photoQueue
        .enqueuePhoto(file)
        .catch((error: unknown) => toasts.showToast(describeError(t, error)));
    }
    setIsImporting(false);
  }

  const pickAction = usePhotoPicker({
    title: t('media.addPhotos'),
    maxCount: PROVIDER_LIMITS.maxPhotoCount - photoCount,
    onPick: importFiles,
  });
  return { pickPhotos: pickAction.run, isImporting };
}
