import { randomUUID } from 'node:crypto';

import type { PickedFile } from '@/platform/file-picker/file-picker';
import type { StorageDirectory, TransferOptions } from '@/platform/file-storage/file-storage';
import type { ViewableFile } from '@/platform/file-viewer/file-viewer';
import type { EncodeOptions } from '@/platform/image-encoder/image-encoder';

const DEFAULT_FILES = {
  image: { fileName: 'IMG_0001.HEIC', mime: 'image/heic', width: 4000, height: 3000 },
  video: { fileName: 'leak.mp4', mime: 'video/mp4', width: 1280, height: 720, durationSec: 24 },
  document: { fileName: 'Quote.pdf', mime: 'application/pdf' },
};

const DOWNLOAD_SIZE_BYTES = 2048;

function createFakeFileStorage() {
  const sizesByUri = new Map<string, number>();
  const getDirectoryUri = ({ area, path }: StorageDirectory) => `file:///${area}/${path}/`;
  const listUris = (prefix = '') => [...sizesByUri.keys()].filter((uri) => uri.startsWith(prefix));

  async function transferFile(url: string, sizeBytes: number, options: TransferOptions) {
    if (fileStorage.transferMode === 'fail') throw new Error('The store is unreachable');
    options.onProgress(sizeBytes / 2);
    if (fileStorage.transferMode === 'stall') {
      await new Promise((_resolve, reject) => options.signal.addEventListener('abort', reject));
    }
    fileStorage.transferredUrls.push(url);
  }

  const fileStorage = {
    /** With "stall", a transfer stops at half of its size until it is aborted. */
    transferMode: 'complete' as 'complete' | 'stall' | 'fail',
    /** The URLs of the completed uploads and downloads. */
    transferredUrls: [] as string[],
    listUris,
    createTemporaryFile(sizeBytes: number) {
      const uri = `file:///temporary/${randomUUID()}`;
      sizesByUri.set(uri, sizeBytes);
      return uri;
    },

    findFile: async (directory: StorageDirectory) =>
      listUris(getDirectoryUri(directory))[0] ?? null,
    getSize: async (uri: string) => sizesByUri.get(uri) ?? 0,
    async copyFile(sourceUri: string, directory: StorageDirectory, fileName: string) {
      if (!sizesByUri.has(sourceUri)) throw new Error(`${sourceUri} does not exist`);
      sizesByUri.set(getDirectoryUri(directory) + fileName, sizesByUri.get(sourceUri)!);
    },
    async downloadFile(
      url: string,
      directory: StorageDirectory,
      fileName: string,
      options: TransferOptions,
    ) {
      await transferFile(url, DOWNLOAD_SIZE_BYTES, options);
      const uri = getDirectoryUri(directory) + fileName;
      sizesByUri.set(uri, DOWNLOAD_SIZE_BYTES);
      return uri;
    },
    uploadFile: (uri: string, url: string, _mime: string, options: TransferOptions) =>
      transferFile(url, sizesByUri.get(uri)!, options),
    async removeDirectory(directory: StorageDirectory) {
      listUris(getDirectoryUri(directory)).forEach((uri) => sizesByUri.delete(uri));
    },
    removeTemporaryFile: async (uri: string) => void sizesByUri.delete(uri),
    async removeAllTemporaryFiles() {
      listUris('file:///temporary/').forEach((uri) => sizesByUri.delete(uri));
    },
  };
  return fileStorage;
}

type FakeFileStorage = ReturnType<typeof createFakeFileStorage>;

function createFakeFilePicker({ createTemporaryFile }: FakeFileStorage) {
  const selectedFiles: PickedFile[] = [];
  const takeSelection = async () => selectedFiles.splice(0);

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
    pickFromGallery: takeSelection,
    requestCameraPermission: async () => true,
    captureWithCamera: takeSelection,
    pickDocuments: takeSelection,
  };
}

/** The device services for files. A fake file has a size and no content. */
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
