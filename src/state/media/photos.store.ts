import { getObjectPath, type PhotoPurpose } from '@domain/media';

import type { MediaClient } from '@/lib/media/media-client';
import type { SessionScope } from '@/lib/session/session-scope';
import type { PickedFile } from '@/platform/file-picker/file-picker';

export interface PhotosStore {
  /** Re-encodes and uploads `file`, and resolves to its object path. `progress` is from 0 to 1. */
  uploadPhoto: (
    file: PickedFile,
    purpose: PhotoPurpose,
    onProgress: (progress: number) => void,
  ) => Promise<string>;
}

export function createPhotosStore(
  { userId, device }: SessionScope,
  { importFile, localMedia, mediaStore }: MediaClient,
): PhotosStore {
  return {
    async uploadPhoto(file, purpose, onProgress) {
      const objectPath = getObjectPath(purpose, userId, device.cryptography.createUuid());
      const { mime, sizeBytes } = await importFile(file, objectPath);
      try {
        await mediaStore.upload(
          { objectPath, purpose, conversationId: null, kind: 'image', mime },
          (transferredBytes) => onProgress(transferredBytes / sizeBytes),
        );
      } catch (error) {
        await localMedia.removeFiles(objectPath);
        throw error;
      }
      return objectPath;
    },
  };
}
