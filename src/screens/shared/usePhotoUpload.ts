import { AppError } from '@domain/errors';
import type { PhotoPurpose } from '@domain/media';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadingPhotoProps } from '@/components/media/UploadingPhoto';
import type { Choice } from '@/components/overlays/ChoiceSheet';
import { describeError } from '@/i18n/describe-error';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { useAction } from './useAction';
import { useFilePicker } from './useFilePicker';

interface PhotoUploadOptions {
  purpose: PhotoPurpose;
  /** Called for each photo in the order of selection. The callback of the latest render is used. */
  onUploaded: (objectPath: string) => void | Promise<void>;
  /** Adds "Remove photo" to the sheet. */
  onRemove?: () => void | Promise<void>;
}

export interface PhotoUpload {
  /** Asks for the camera or the gallery, and uploads the selection until `signal` aborts. */
  pickPhotos: (maxCount: number, signal?: AbortSignal) => void;
  /** The selected photos that `onUploaded` has not received yet. */
  pendingPhotos: UploadingPhotoProps[];
  isUploading: boolean;
}

type PhotoChoice = 'camera' | 'gallery' | 'remove';

export function usePhotoUpload({ purpose, onUploaded, onRemove }: PhotoUploadOptions): PhotoUpload {
  const { t } = useTranslation();
  const { device, dialogs } = useApplication();
  const { photos } = useSession();
  const picker = useFilePicker();
  const [pendingPhotos, setPendingPhotos] = useState<UploadingPhotoProps[]>([]);
  const onUploadedRef = useRef(onUploaded);
  const isProfilePhoto = purpose === 'profile-photo';

  useEffect(() => {
    onUploadedRef.current = onUploaded;
  });

  function listChoices(): Choice<PhotoChoice>[] {
    const choices: Choice<PhotoChoice>[] = [
      { value: 'camera', icon: 'camera-outline', label: t('media.takePhoto') },
      { value: 'gallery', icon: 'image-outline', label: t('media.chooseFromGallery') },
    ];
    if (onRemove === undefined) return choices;
    const label = t('media.removePhoto');
    return [...choices, { value: 'remove', icon: 'trash-can-outline', label, isDestructive: true }];
  }

  /** Attempts every file, then offers to repeat those that failed. */
  async function uploadFiles(files: PickedFile[], signal?: AbortSignal): Promise<void> {
    const failedFiles: PickedFile[] = [];
    let lastError: unknown;
    for (const [index, file] of files.entries()) {
      const queuedPhotos = files.slice(index + 1).map(({ uri }) => ({ uri, progress: 0 }));
      const showProgress = (progress: number): void =>
        setPendingPhotos([{ uri: file.uri, progress }, ...queuedPhotos]);
      showProgress(0);
      try {
        const objectPath = await photos.uploadPhoto(file, purpose, showProgress);
        if (!signal?.aborted) await onUploadedRef.current(objectPath);
      } catch (error) {
        if (!(error instanceof AppError)) device.crashReporter.recordError(error);
        failedFiles.push(file);
        lastError = error;
      }
      if (signal?.aborted) return;
    }
    if (failedFiles.length === 0) return;

    setPendingPhotos(failedFiles.map(({ uri }) => ({ uri, progress: 0 })));
    const shouldRetry = await dialogs.confirm({
      title: t('media.uploadFailedTitle', { count: failedFiles.length }),
      message: describeError(t, lastError),
      confirmLabel: t('common.tryAgain'),
    });
    if (shouldRetry) await uploadFiles(failedFiles, signal);
  }

  const pickAction = useAction(async (maxCount: number, signal?: AbortSignal) => {
    const title = t(isProfilePhoto ? 'media.profilePhoto' : 'media.addPhotos');
    const choice = await dialogs.choose({ title, choices: listChoices() });
    if (choice === null) return;
    if (choice === 'remove') return onRemove?.();

    const files = await (choice === 'camera'
      ? picker.captureWithCamera({ kind: 'image', isSquare: isProfilePhoto })
      : picker.pickFromGallery({ includesVideos: false, maxCount, isSquare: isProfilePhoto }));
    await uploadFiles(files, signal).finally(() => {
      setPendingPhotos([]);
      return Promise.all(files.map(({ uri }) => device.fileStorage.removeTemporaryFile(uri)));
    });
  });

  return { pickPhotos: pickAction.run, pendingPhotos, isUploading: pendingPhotos.length > 0 };
}
