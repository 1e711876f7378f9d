import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Choice } from '@/components/overlays/ChoiceSheet';
import type { PickedFile } from '@/platform/file-picker/file-picker';
import { useAction } from '@/screens/shared/useAction';
import { useFilePicker } from '@/screens/shared/useFilePicker';
import type { MenuItem } from '@/screens/shared/useMenu';
import { useApplication } from '@/state/application/application.context';

const MAX_GALLERY_SELECTION = 10;

type AttachmentSource = 'gallery' | 'document' | 'photo' | 'video';

interface AttachmentPickerFlows {
  /** The selection that awaits confirmation in the preview. */
  pickedFiles: PickedFile[];
  attachmentItems: MenuItem[];
  takePhoto: () => void;
  clearPickedFiles: () => void;
}

export function useAttachmentPickerFlows(): AttachmentPickerFlows {
  const { t } = useTranslation();
  const { device } = useApplication();
  const picker = useFilePicker();
  const [pickedFiles, setPickedFiles] = useState<PickedFile[]>([]);

  // Android's camera app records either a photo or a video, so each has its own entry.
  const choices: Choice<AttachmentSource>[] = [
    { value: 'gallery', icon: 'image-multiple-outline', label: t('attachments.photosAndVideos') },
    { value: 'document', icon: 'file-document-outline', label: t('attachments.document') },
    { value: 'photo', icon: 'camera-outline', label: t('media.takePhoto') },
    { value: 'video', icon: 'video-outline', label: t('attachments.recordVideo') },
  ];

  function pickFiles(source: AttachmentSource): Promise<PickedFile[]> {
    switch (source) {
      case 'gallery':
        return picker.pickFromGallery({ includesVideos: true, maxCount: MAX_GALLERY_SELECTION });
      case 'document':
        return picker.pickDocuments();
      case 'photo':
        return picker.captureWithCamera({ kind: 'image' });
      case 'video':
        return picker.captureWithCamera({ kind: 'video' });
    }
  }

  const pickAction = useAction(async (source: AttachmentSource) => {
    // Otherwise the composer keeps the focus, and receives what is typed over the preview.
    Keyboard.dismiss();
    setPickedFiles(await pickFiles(source));
  });

  const clearAction = useAction(async () => {
    setPickedFiles([]);
    await Promise.all(pickedFiles.map(({ uri }) => device.fileStorage.removeTemporaryFile(uri)));
  });

  return {
    pickedFiles,
    attachmentItems: choices.map((choice) => ({
      ...choice,
      onSelect: () => pickAction.run(choice.value),
    })),
    takePhoto: () => pickAction.run('photo'),
    clearPickedFiles: clearAction.run,
  };
}
