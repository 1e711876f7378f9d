import { type ErrorCode, getErrorCode } from '@domain/errors';
import { getObjectPath, IMAGE_MIME } from '@domain/media';
import { batch, observable } from '@legendapp/state';
import { Mutex } from 'async-mutex';

import type { MediaClient } from '@/lib/media/media-client';
import type { SessionScope } from '@/lib/session/session-scope';
import { computeBackoffMs } from '@/lib/tasks/backoff';
import { createWorker } from '@/lib/tasks/worker';
import type { PickedFile } from '@/platform/file-picker/file-picker';

import type { DeviceStatusStore } from '../application/device-status.store';
import { createPersistedObservable } from '../shared/persisted-observable';

const PURPOSE = 'provider-photo';

export interface QueuedPhoto {
  objectPath: string;
  sizeBytes: number;
  /** Set after a failure that the queue does not retry by itself. */
  errorCode: ErrorCode | null;
}

/** Uploads business photos in order. The queue persists across outages and restarts. */
export interface PhotoUploadQueue {
  listPhotos: () => QueuedPhoto[];
  /** Returns the uploaded fraction, from 0 to 1. */
  getProgress: (objectPath: string) => number;
  /** True while selected photos are being encoded, before they enter the queue. */
  isImporting: () => boolean;
  /** Imports one file at a time. Rejects if `file` cannot be read. */
  enqueuePhoto: (file: PickedFile) => Promise<void>;
  retryUpload: (objectPath: string) => void;
  cancelUpload: (objectPath: string) => void;
  /** Also cancels the imports that are pending. */
  cancelAllUploads: () => void;
}

interface PhotoUploadQueueOptions {
  mediaClient: MediaClient;
  deviceStatus: DeviceStatusStore;
  /** A restart can repeat the call for one `objectPath`. */
  onUploaded: (objectPath: string) => void;
}

export function createPhotoUploadQueue(
  { userId, device, userStorage, tasks }: SessionScope,
  { mediaClient, deviceStatus, onUploaded }: PhotoUploadQueueOptions,
): PhotoUploadQueue {
  const { importFile, localMedia, mediaStore } = mediaClient;
  const photos$ = createPersistedObservable<QueuedPhoto[]>(userStorage, 'businessPhotoQueue', []);
  const progressByPath$ = observable(new Map<string, number>());
  const pendingImportCount$ = observable(0);
  const importMutex = new Mutex();
  let importController = new AbortController();

  function findNextPhoto(): QueuedPhoto | undefined {
    return photos$.get().find(({ errorCode }) => errorCode === null);
  }

  function isQueued(objectPath: string): boolean {
    return photos$.peek().some((photo) => photo.objectPath === objectPath);
  }

  function dequeuePhoto(objectPath: string): void {
    photos$.set(photos$.peek().filter((photo) => photo.objectPath !== objectPath));
  }

  function setErrorCode(objectPath: string, errorCode: ErrorCode | null): void {
    photos$.set((photos) =>
      photos.map((photo) => (photo.objectPath === objectPath ? { ...photo, errorCode } : photo)),
    );
  }

  async function uploadPhoto({ objectPath, sizeBytes }: QueuedPhoto): Promise<void> {
    await mediaStore
      .upload(
        { objectPath, purpose: PURPOSE, conversationId: null, kind: 'image', mime: IMAGE_MIME },
        (transferredBytes) => progressByPath$.set(objectPath, transferredBytes / sizeBytes),
      )
      .finally(() => progressByPath$.delete(objectPath));
    // The server removes a photo that was cancelled during its transfer, as an abandoned upload.
    if (!isQueued(objectPath)) return;
    batch(() => {
      onUploaded(objectPath);
      dequeuePhoto(objectPath);
    });
  }

  /** Each photo is a run of its own, so that a finished upload resets the backoff. */
  async function uploadNextPhoto(): Promise<void> {
    const photo = findNextPhoto();
    if (!photo) return;
    try {
      await uploadPhoto(photo);
    } catch (error) {
      if (getErrorCode(error) === 'unavailable') throw error;
      tasks.reportUnexpectedError(error);
      setErrorCode(photo.objectPath, getErrorCode(error));
    }
    scheduleUploads();
  }

  async function importPhoto(file: PickedFile, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const objectPath = getObjectPath(PURPOSE, userId, device.cryptography.createUuid());
    const { sizeBytes } = await importFile(file, objectPath);
    if (signal.aborted) return localMedia.removeFiles(objectPath);
    photos$.set([...photos$.peek(), { objectPath, sizeBytes, errorCode: null }]);
    scheduleUploads();
  }

  function cancelUpload(objectPath: string): void {
    dequeuePhoto(objectPath);
    tasks.run(() => localMedia.removeFiles(objectPath));
  }

  const scheduleUploads = createWorker(tasks, uploadNextPhoto, { getDelayMs: computeBackoffMs });
  tasks.onDispose(deviceStatus.onResume(scheduleUploads));
  scheduleUploads();

  return {
    listPhotos: () => photos$.get(),
    getProgress: (objectPath) => progressByPath$.get(objectPath).get() ?? 0,
    isImporting: () => pendingImportCount$.get() > 0,
    enqueuePhoto(file) {
      const { signal } = importController;
      pendingImportCount$.set((count) => count + 1);
      return importMutex
        .runExclusive(() => importPhoto(file, signal))
        .finally(() => pendingImportCount$.set((count) => count - 1));
    },
    retryUpload(objectPath) {
      setErrorCode(objectPath, null);
      scheduleUploads();
    },
    cancelUpload,
    cancelAllUploads() {
      importController.abort();
      importController = new AbortController();
      for (const { objectPath } of photos$.peek()) cancelUpload(objectPath);
    },
  };
}
