import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import { type Action, useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';

import { getExcessLength } from '../message-length';
import { useThread } from '../thread.context';

interface AttachmentPreviewFlows {
  /** The files that are neither removed nor queued. */
  files: PickedFile[];
  currentFile: PickedFile | undefined;
  caption: string;
  /** The number of characters by which `caption` exceeds the limit, or 0. */
  excessLength: number;
  selectFile: (file: PickedFile) => void;
  changeCaption: (caption: string) => void;
  removeCurrentFile: () => void;
  sendAction: Action;
  requestClose: () => void;
}

export function useAttachmentPreviewFlows(
  pickedFiles: PickedFile[],
  onClose: () => void,
): AttachmentPreviewFlows {
  const { t } = useTranslation();
  const { dialogs } = useApplication();
  const { sendAttachment } = useThread();
  const [files, setFiles] = useState(pickedFiles);
  const [selectedFile, selectFile] = useState<PickedFile>();
  const [captionsByUri, setCaptionsByUri] = useState<Record<string, string>>({});
  const currentFile = files.find((file) => file === selectedFile) ?? files[0];
  const getCaption = ({ uri }: PickedFile): string => captionsByUri[uri] ?? '';
  const caption = currentFile ? getCaption(currentFile) : '';

  const sendAction = useAction(async () => {
    const invalidFile = files.find((file) => getExcessLength(getCaption(file)) > 0);
    if (invalidFile) return selectFile(invalidFile);

    playHaptic('impact');
    for (const [index, file] of files.entries()) {
      // After a failure, the preview shows the file that failed and none that is already queued.
      setFiles(files.slice(index));
      selectFile(file);
      await sendAttachment(file, getCaption(file).trim());
    }
    onClose();
  }, 'inline');

  const closeAction = useAction(async () => {
    if (sendAction.isRunning) return;
    const canClose =
      files.every((file) => getCaption(file).trim() === '') ||
      (await dialogs.showConfirmation({
        title: t('attachments.discardTitle'),
        message: t('attachments.discardMessage'),
        confirmLabel: t('attachments.discard'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  });

  return {
    files,
    currentFile,
    caption,
    excessLength: getExcessLength(caption),
    selectFile,
    changeCaption(nextCaption) {
      if (currentFile) setCaptionsByUri({ ...captionsByUri, [currentFile.uri]: nextCaption });
    },
    removeCurrentFile() {
      sendAction.clearError();
      setFiles(files.filter((file) => file !== currentFile));
    },
    sendAction,
    requestClose: closeAction.run,
  };
}
