import { toStoredFileName } from '@domain/file-name';
import { type MediaReference, objectPathSchema } from '@domain/media';

import type { StorageDirectory, TransferOptions } from '@/platform/file-storage/file-storage';

import type { SessionScope } from '../session/session-scope';

export const IMAGE_FILE_NAME = 'photo.jpg';

/** The user's copies of uploaded and downloaded files, by object path. */
export interface LocalMedia {
  findUri: (reference: MediaReference) => Promise<string | null>;
  copyFile: (sourceUri: string, reference: MediaReference, fileName: string) => Promise<void>;
  downloadFile: (
    url: string,
    reference: MediaReference,
    fileName: string,
    options: TransferOptions,
  ) => Promise<string>;
  /** Removes every variant. */
  removeFiles: (objectPath: string) => Promise<void>;
  removeAllFiles: () => Promise<void>;
}

export function createLocalMedia({
  userId,
  device: { fileStorage },
}: Pick<SessionScope, 'userId' | 'device'>): LocalMedia {
  function getObjectDirectory(objectPath: string): StorageDirectory {
    // Attachments must open offline. The system may evict profile and provider photos.
    const area = objectPath.startsWith('message/') ? 'persistent' : 'cache';
    return { area, path: `${userId}/${objectPathSchema.parse(objectPath)}` };
  }

  function getVariantDirectory({ objectPath, variant }: MediaReference): StorageDirectory {
    const { area, path } = getObjectDirectory(objectPath);
    return { area, path: `${path}/${variant}` };
  }

  return {
    findUri: async (reference) => fileStorage.findFile(getVariantDirectory(reference)),
    copyFile: (sourceUri, reference, fileName) =>
      fileStorage.copyFile(sourceUri, getVariantDirectory(reference), toStoredFileName(fileName)),
    downloadFile: (url, reference, fileName, options) =>
      fileStorage.downloadFile(
        url,
        getVariantDirectory(reference),
        toStoredFileName(fileName),
        options,
      ),
    removeFiles: (objectPath) => fileStorage.removeDirectory(getObjectDirectory(objectPath)),
    async removeAllFiles() {
      await fileStorage.removeDirectory({ area: 'persistent', path: userId });
      await fileStorage.removeDirectory({ area: 'cache', path: userId });
      await fileStorage.removeAllTemporaryFiles();
    },
  };
}
