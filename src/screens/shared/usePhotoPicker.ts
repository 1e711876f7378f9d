import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/overlays/ChoiceSheet';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import { useApplication } from '@/state/application/application.context';

import { type Action, useAction } from './useAction';
import { useFilePicker } from './useFilePicker';

interface PhotoPickerOptions {
  title: string;
  maxCount: number;
  isSquare?: boolean;
  /** The picker's temporary files are deleted when the returned promise settles. */
  onPick: (files: PickedFile[]) => Promise<void>;
  /** Adds "Remove photo" to the sheet. */
  onRemove?: () => void | Promise<void>;
}

type PhotoChoice = 'camera' | 'gallery' | 'remove';

/** Asks for the camera or the gallery, and passes the selected photos to `onPick`. */
export function usePhotoPicker(options: PhotoPickerOptions): Action {
  const { title, maxCount, isSquare = false, onPick, onRemove } = options;
  const { t } = useTranslation();
  const { device, dialogs } = useApplication();
  const picker = useFilePicker();

  function listChoices(): Choice<PhotoChoice>[] {
    const choices: Choice<PhotoChoice>[] = [
      { value: 'camera', icon: 'camera-outline', label: t('media.takePhoto') },
      { value: 'gallery', icon: 'image-outline', label: t('media.chooseFromGallery') },
    ];
    if (onRemove === undefined) return choices;
    const label = t('media.removePhoto');
    return [...choices, { value: 'remove', icon: 'trash-can-outline', label, isDestructive: true }];
  }

  return useAction(async () => {
    const choice = await dialogs.showChoiceSheet({ title, choices: listChoices() });
    if (choice === null) return;
    if (choice === 'remove') return onRemove?.();

    const files = await (choice === 'camera'
      ? picker.captureWithCamera({ kind: 'image', isSquare })
      : picker.pickFromGallery({ includesVideos: false, maxCount, isSquare }));
    await onPick(files).finally(() =>
      Promise.all(files.map(({ uri }) => device.fileStorage.removeTemporaryFile(uri))),
    );
  });
}
