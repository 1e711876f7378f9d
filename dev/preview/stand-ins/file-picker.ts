import { SECOND_MS } from '@domain/time';

import type { FilePicker, PickedFile } from '@/platform/file-picker/file-picker';
import { createFilePicker } from '@/platform/file-picker/file-picker.adapter';

import { fileStorage } from './file-storage';
import { readPreviewSetting } from './preview-settings';

const expoPicker = createFilePicker(fileStorage);

/** In a browser, expo-image-picker reports seconds where a phone reports milliseconds. */
function correctDurations(files: PickedFile[]): PickedFile[] {
  return files.map((file) => ({
    ...file,
    durationSec: file.durationSec && file.durationSec * SECOND_MS,
  }));
}

/** Every picker, including the camera, opens the browser's file dialog. */
export const filePicker: FilePicker = {
  pickFromGallery: (options) => expoPicker.pickFromGallery(options).then(correctDurations),
  requestCameraPermission: async () => readPreviewSetting<string>('camera', 'granted') !== 'denied',
  captureWithCamera: (options) => expoPicker.captureWithCamera(options).then(correctDurations),
  pickDocuments: expoPicker.pickDocuments,
};
