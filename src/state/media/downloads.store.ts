import { AppError, getErrorCode } from '@domain/errors';
import type { MediaReference } from '@domain/media';
import { SECOND_MS } from '@domain/time';
import { observable, ObservableHint } from '@legendapp/state';
import { noop } from 'es-toolkit/function';

import { IMAGE_FILE_NAME } from '@/lib/media/local-media';
import type { MediaClient } from '@/lib/media/media-client';
import type { SessionScope } from '@/lib/session/session-scope';
import type { Unsubscribe } from '@/platform/subscription';

import type { DeviceStatusStore } from '../application/device-status.store';

const IMAGE_RETRY_INTERVAL_MS = 30 * SECOND_MS;

export type DownloadState =
  /** "unknown" precedes the check of the disk. "missing" means that the server has no such file. */
  | { status: 'unknown' | 'remote' | 'missing' }
  | { status: 'downloading'; transferredBytes: number }
  | { status: 'local'; uri: string };

const UNKNOWN_STATE: DownloadState = { status: 'unknown' };

export interface DownloadsStore {
  getState: (reference: MediaReference) => DownloadState;
  /** Returns null unless the file is on the device. */
  getUri: (reference: MediaReference) => string | null;
  /** Replaces the state "unknown" without using the network. */
  checkLocalFile: (reference: MediaReference) => void;
  /** Resolves to the local URI, after a download if necessary, or to null if that is cancelled. */
  loadFile: (reference: MediaReference, fileName: string) => Promise<string | null>;
  cancelDownload: (reference: MediaReference) => void;
  /** Loads an image, and retries after a failure until the returned function is called. */
  requestImage: (reference: MediaReference) => Unsubscribe;
}

interface ActiveLoad {
  controller: AbortController;
  result: Promise<string | null>;
}

function getKey({ objectPath, variant }: MediaReference): string {
  return `${objectPath}/${variant}`;
}

export function createDownloadsStore(
  { tasks }: SessionScope,
  { localMedia, mediaStore }: MediaClient,
  deviceStatus: DeviceStatusStore,
): DownloadsStore {
  const states$ = observable(new Map<string, object>());
  const activeLoads = new Map<string, ActiveLoad>();
  const imageRequests = new Set<{ reference: MediaReference }>();

  function getState(reference: MediaReference): DownloadState {
    return (states$.get(getKey(reference)).get() as DownloadState | undefined) ?? UNKNOWN_STATE;
  }

  function setState(reference: MediaReference, state: DownloadState): void {
    states$.set(getKey(reference), ObservableHint.opaque(state));
  }

  async function downloadFile(
    reference: MediaReference,
    fileName: string,
    signal: AbortSignal,
  ): Promise<string> {
    function onProgress(transferredBytes: number): void {
      if (!signal.aborted) setState(reference, { status: 'downloading', transferredBytes });
    }
    onProgress(0);
    const { objectPath, variant } = reference;
    const url = await mediaStore.urlFor(objectPath, variant);
    if (signal.aborted) {
      throw new Error(`signal is aborted for objectPath ${objectPath}, variant ${variant}`);
    }
    return localMedia.downloadFile(url, reference, fileName, { signal, onProgress });
  }

  async function findOrDownloadFile(
    reference: MediaReference,
    fileName: string,
    signal: AbortSignal,
  ): Promise<string | null> {
    try {
      const uri =
        (await localMedia.findUri(reference)) ?? (await downloadFile(reference, fileName, signal));
      setState(reference, { status: 'local', uri });
      return signal.aborted ? null : uri;
    } catch (error) {
      if (signal.aborted) return null;
      setState(reference, { status: getErrorCode(error) === 'not-found' ? 'missing' : 'remote' });
      if (error instanceof AppError) throw error;
      throw new AppError('unavailable', `Download of ${getKey(reference)} failed`);
    } finally {
      if (!signal.aborted) activeLoads.delete(getKey(reference));
    }
  }

  function loadFile(reference: MediaReference, fileName: string): Promise<string | null> {
    const activeLoad = activeLoads.get(getKey(reference));
    if (activeLoad) return activeLoad.result;
    const controller = new AbortController();
    const result = findOrDownloadFile(reference, fileName, controller.signal);
    activeLoads.set(getKey(reference), { controller, result });
    return result;
  }

  function loadImage(reference: MediaReference): void {
    // The state records a failure, and the placeholder stays on screen.
    loadFile(reference, IMAGE_FILE_NAME).catch(noop);
  }

  function retryImages(): void {
    for (const { reference } of imageRequests) {
      if (getState(reference).status === 'remote') loadImage(reference);
    }
  }

  const retryTimer = setInterval(retryImages, IMAGE_RETRY_INTERVAL_MS);
  tasks.onDispose(() => clearInterval(retryTimer));
  tasks.onDispose(deviceStatus.onResume(retryImages));
  tasks.onDispose(() => activeLoads.forEach(({ controller }) => controller.abort()));

  return {
    getState,
    getUri(reference) {
      const state = getState(reference);
      return state.status === 'local' ? state.uri : null;
    },
    checkLocalFile: (reference) =>
      tasks.run(async () => {
        const uri = await localMedia.findUri(reference);
        if (getState(reference).status !== 'unknown') return;
        setState(reference, uri === null ? { status: 'remote' } : { status: 'local', uri });
      }),
    loadFile,
    cancelDownload(reference) {
      if (getState(reference).status !== 'downloading') return;
      activeLoads.get(getKey(reference))?.controller.abort();
      activeLoads.delete(getKey(reference));
      setState(reference, { status: 'remote' });
    },
    requestImage(reference) {
      const request = { reference };
      imageRequests.add(request);
      if (getState(reference).status !== 'local') loadImage(reference);
      return () => void imageRequests.delete(request);
    },
  };
}
