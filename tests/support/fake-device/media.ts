import type { ViewableFile } from '@/platform/file-viewer/file-viewer';
import type { EncodeOptions } from '@/platform/image-encoder/image-encoder';

import { createFakeFilePicker } from './file-picker';
import { createFakeFileStorage } from './file-storage';

/** The device services for files. */
export function createFakeMediaServices() {
  const fileStorage = createFakeFileStorage();
  const openedFiles: ViewableFile[] = [];
  const sharedFiles: ViewableFile[] = [];
  const encodeImage = async (_uri: string, { maxEdge }: EncodeOptions) => ({
    uri: fileStorage.createTemporaryFile(maxEdge * 100),
    width: maxEdge,
    height: maxEdge * 0.75,
  });
  return {
    fileStorage,
    filePicker: createFakeFilePicker(fileStorage),
    fileViewer: {
      openedFiles,
      sharedFiles,
      openFile: async (file: ViewableFile) => void openedFiles.push(file),
      shareFile: async (file: ViewableFile) => void sharedFiles.push(file),
    },
    imageEncoder: { encodeImage, encodeVideoFrame: encodeImage },
  };
}
