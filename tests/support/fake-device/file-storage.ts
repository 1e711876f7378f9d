import { randomUUID } from 'node:crypto';

import type { StorageDirectory, TransferOptions } from '@/platform/file-storage/file-storage';

const DOWNLOAD_SIZE_BYTES = 2048;

/** A fake file has a size and no content. */
export function createFakeFileStorage() {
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

export type FakeFileStorage = ReturnType<typeof createFakeFileStorage>;
