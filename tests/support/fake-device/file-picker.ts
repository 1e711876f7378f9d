import type { PickedFile } from '@/platform/file-picker/file-picker';

import type { FakeFileStorage } from './file-storage';

const DEFAULT_FILES = {
  image: { fileName: 'IMG_0001.HEIC', mime: 'image/heic', width: 4000, height: 3000 },
  video: { fileName: 'leak.mp4', mime: 'video/mp4', width: 1280, height: 720, durationSec: 24 },
  document: { fileName: 'Quote.pdf', mime: 'application/pdf' },
};

export function createFakeFilePicker({ createTemporaryFile }: FakeFileStorage) {
  const selectedFiles: PickedFile[] = [];
  const consumeSelection = async () => selectedFiles.splice(0);

  function createFile(fields: Partial<PickedFile> = {}): PickedFile {
    const { kind = 'document', sizeBytes = 2048 } = fields;
    const defaults = { width: null, height: null, durationSec: null, ...DEFAULT_FILES[kind] };
    return { ...defaults, kind, sizeBytes, uri: createTemporaryFile(sizeBytes), ...fields };
  }

  return {
    createFile,
    /** Sets the result of the next picker that opens. */
    selectFiles: (...files: Partial<PickedFile>[]) =>
      void selectedFiles.push(...files.map(createFile)),
    pickFromGallery: consumeSelection,
    requestCameraPermission: async () => true,
    captureWithCamera: consumeSelection,
    pickDocuments: consumeSelection,
  };
}
