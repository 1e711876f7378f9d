import { toDisplayFileName } from '@domain/file-name';
import { isAllowedSize, MEDIA_KINDS } from '@domain/media';
import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import { formatFileSize } from '@/i18n/format-file-size';
import type { FilePicker, PickedFile } from '@/platform/file-picker/file-picker';
import { useApplication } from '@/state/application/application.context';

import { useSystemSettingsDialog } from './useSystemSettingsDialog';

/** The system pickers, with dialogs for a denied camera and for files outside the size limits. */
export function useFilePicker(): Omit<FilePicker, 'requestCameraPermission'> {
  const { t } = useTranslation();
  const { device, dialogs } = useApplication();
  const { filePicker, fileStorage } = device;
  const showSettingsDialog = useSystemSettingsDialog();

  function describeRejection({ kind, fileName, sizeBytes }: PickedFile): string {
    const name = toDisplayFileName(fileName);
    if (sizeBytes === 0) return t('media.fileEmpty', { name });
    const limit = formatFileSize(t, MEDIA_KINDS[kind].maxSizeBytes);
    return t('media.fileTooLarge', { name, size: formatFileSize(t, sizeBytes), limit });
  }

  async function filterBySize(files: PickedFile[]): Promise<PickedFile[]> {
    const [acceptedFiles, rejectedFiles] = partition(files, ({ kind, sizeBytes }) =>
      isAllowedSize(kind, sizeBytes),
    );
    if (rejectedFiles.length === 0) return acceptedFiles;
    await Promise.all(rejectedFiles.map(({ uri }) => fileStorage.removeTemporaryFile(uri)));
    await dialogs.showConfirmation({
      title: t('media.rejectedTitle', { count: rejectedFiles.length }),
      message: rejectedFiles.map(describeRejection).join('\n\n'),
      confirmLabel: t('media.acknowledge'),
      cancelLabel: null,
    });
    return acceptedFiles;
  }

  return {
    async pickFromGallery(options) {
      // Android's fallback picker ignores the selection limit.
      return filterBySize((await filePicker.pickFromGallery(options)).slice(0, options.maxCount));
    },
    async captureWithCamera(options) {
      if (await filePicker.requestCameraPermission()) {
        return filterBySize(await filePicker.captureWithCamera(options));
      }
      await showSettingsDialog(t('media.cameraDeniedTitle'), t('media.cameraDeniedMessage'));
      return [];
    },
    pickDocuments: async () => filterBySize(await filePicker.pickDocuments()),
  };
}
