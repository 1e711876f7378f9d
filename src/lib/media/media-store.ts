import { AppError } from '@domain/errors';
import {
  getAttachmentId,
  IMAGE_MIME,
  type MediaVariant,
  UPLOAD_URL_TTL_SECONDS,
  type UploadRequest,
} from '@domain/media';
import { SECOND_MS } from '@domain/time';
import { noop } from 'es-toolkit/function';

import type { TransferOptions } from '@/platform/file-storage/file-storage';

import type { SessionScope } from '../session/session-scope';
import { createDownloadUrlLoader } from './download-url-loader';
import type { LocalMedia } from './local-media';

/** A file that `importFile` has stored under `objectPath`. */
export interface UploadFile extends Pick<
  UploadRequest,
  'purpose' | 'conversationId' | 'kind' | 'mime'
> {
  objectPath: string;
}

/** The remote store. Its operations reject with "unavailable" if it cannot be reached. */
export interface MediaStore {
  /** Safe to repeat: a complete upload is not transferred again. */
  upload: (
    file: UploadFile,
    onProgress: (transferredBytes: number) => void,
    signal?: AbortSignal,
  ) => Promise<void>;
  /** The URL expires. Rejects with "not-found" if the user has no access to the object. */
  urlFor: (objectPath: string, variant?: MediaVariant) => Promise<string>;
  /** Removes an upload of the user, unless a message or a profile refers to it. */
  remove: (objectPath: string) => Promise<void>;
}

export function createMediaStore(scope: SessionScope, localMedia: LocalMedia): MediaStore {
  const { backend, device, tasks } = scope;
  const { fileStorage } = device;
  const loadDownloadUrls = createDownloadUrlLoader(scope);
  const sessionController = new AbortController();
  tasks.onDispose(() => sessionController.abort());

  async function transferFile(
    uri: string,
    url: string,
    mime: string,
    { urlExpiresAtMs, ...options }: TransferOptions & { urlExpiresAtMs: number },
  ): Promise<void> {
    if (options.signal.aborted)
      throw new AppError('unavailable', 'options.signal was aborted before the upload');
    try {
      await fileStorage.uploadFile(uri, url, mime, options);
    } catch (error) {
      // The URL can expire while the app is suspended, or while iOS waits for a network.
      if (error instanceof AppError && Date.now() < urlExpiresAtMs) {
        // The store refused a URL that the functions signed, so one of them is misconfigured.
        tasks.reportError(error);
        throw error;
      }
      // The cause is omitted because a native error can contain the signed URL.
      throw new AppError('unavailable', 'The transfer to the object store failed');
    }
  }

  return {
    async upload({ objectPath, ...declaration }, onProgress, signal = sessionController.signal) {
      const originalUri = await localMedia.findUri({ objectPath, variant: 'original' });
      const thumbnailUri = await localMedia.findUri({ objectPath, variant: 'thumbnail' });
      if (originalUri === null) {
        throw new AppError('file-unreadable', `${objectPath} has no local file`);
      }

      const urlExpiresAtMs = Date.now() + UPLOAD_URL_TTL_SECONDS * SECOND_MS;
      const { uploadUrls } = await backend.callFunction('createUpload', {
        ...declaration,
        attachmentId: getAttachmentId(objectPath),
        sizeBytes: await fileStorage.getSize(originalUri),
        thumbnailSizeBytes: thumbnailUri === null ? null : await fileStorage.getSize(thumbnailUri),
      });
      if (uploadUrls.original === undefined) return;
      if (thumbnailUri !== null && uploadUrls.thumbnail !== undefined) {
        const options = { signal, onProgress: noop, urlExpiresAtMs };
        await transferFile(thumbnailUri, uploadUrls.thumbnail, IMAGE_MIME, options);
      }
      await transferFile(originalUri, uploadUrls.original, declaration.mime, {
        signal,
        onProgress,
        urlExpiresAtMs,
      });
      await backend.callFunction('completeUpload', { objectPath });
    },

    async urlFor(objectPath, variant = 'original') {
      const url = (await loadDownloadUrls(objectPath))[variant];
      if (url === undefined) throw new AppError('not-found', `${objectPath} has no ${variant} URL`);
      return url;
    },

    async remove(objectPath) {
      await backend.callFunction('removeUpload', { objectPath });
    },
  };
}
