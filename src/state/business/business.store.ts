import { type ErrorCode, getErrorCode } from '@domain/errors';
import {
  createEmptyDraft,
  type OwnedProfile,
  type ProviderDraft,
  providerDraftSchema,
  type ProviderStatus,
} from '@domain/provider-draft';
import { batch, observable } from '@legendapp/state';
import { Mutex } from 'async-mutex';
import { union, without } from 'es-toolkit/array';
import { cloneDeep, omitBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { MediaClient } from '@/lib/media/media-client';
import type { SessionScope } from '@/lib/session/session-scope';

import type { DeviceStatusStore } from '../application/device-status.store';
import { createPersistedObservable } from '../shared/persisted-observable';
import { createPhotoUploadQueue, type PhotoUploadQueue } from './photo-upload-queue';

type DraftEdits = Partial<ProviderDraft>;

/** The signed-in user's own provider profile. */
export interface BusinessStore {
  /** False until this device has fetched the profile once. */
  isLoaded: () => boolean;
  getLoadErrorCode: () => ErrorCode | null;
  /** Returns null if the server has no profile. */
  getStatus: () => ProviderStatus | null;
  /** Returns the server's working copy with this device's unsaved edits applied. */
  getDraft: () => ProviderDraft;
  /** True if `saveDraft` has something to write. */
  hasFieldEdits: () => boolean;
  /** A queued photo is an unsaved edit. */
  hasUnsavedEdits: () => boolean;
  hasUnpublishedChanges: () => boolean;
  /** Stores `edits` on the device before it returns. */
  editDraft: (edits: DraftEdits) => void;
  discardEdits: () => void;
  /** A photo enters the draft when its upload finishes. */
  photoQueue: PhotoUploadQueue;
  /** Counts the photos of the draft and of the queue. */
  getPhotoCount: () => number;
  /** Removes a photo from the draft or from the queue. */
  removePhoto: (objectPath: string) => void;
  /** Never rejects. `getLoadErrorCode` reports a failure. */
  refreshProfile: () => Promise<void>;
  /** The draft must pass `validateDraft`. */
  saveDraft: () => Promise<void>;
  /** Saves the draft, then publishes it. */
  publishProfile: () => Promise<void>;
  unpublishProfile: () => Promise<void>;
  deleteProfile: () => Promise<void>;
}

function omitEqualFields(edits: DraftEdits, draft: DraftEdits): DraftEdits {
  return omitBy(edits, (value, field) => isEqual(value, draft[field]));
}

export function createBusinessStore(
  scope: SessionScope,
  mediaClient: MediaClient,
  deviceStatus: DeviceStatusStore,
): BusinessStore {
  const { userId, backend, device, userStorage, tasks } = scope;
  const cache$ = createPersistedObservable<{ profile: OwnedProfile | null } | null>(
    userStorage,
    'business',
    null,
  );
  const edits$ = createPersistedObservable<DraftEdits>(userStorage, 'businessEdits', {});
  const loadErrorCode$ = observable<ErrorCode | null>(null);
  // Requests run one at a time, so that a slow refresh cannot overwrite the result of a save.
  const mutex = new Mutex();
  let isCacheStale = false;

  const getProfile = (): OwnedProfile | null => cache$.get()?.profile ?? null;
  const getStatus = (): ProviderStatus | null => getProfile()?.status ?? null;
  const getStoredDraft = (): ProviderDraft => getProfile()?.draft ?? createEmptyDraft();
  const getDraft = (): ProviderDraft => ({ ...getStoredDraft(), ...edits$.get() });
  const hasFieldEdits = (): boolean => Object.keys(edits$.get()).length > 0;
  const hasUnsavedEdits = (): boolean => hasFieldEdits() || photoQueue.listPhotos().length > 0;

  const photoQueue = createPhotoUploadQueue(scope, {
    mediaClient,
    deviceStatus,
    onUploaded: (objectPath) =>
      editDraft({ photoPaths: union(getDraft().photoPaths, [objectPath]) }),
  });

  function editDraft(edits: DraftEdits): void {
    edits$.set(omitEqualFields({ ...edits$.peek(), ...edits }, getStoredDraft()));
  }

  function storeProfile(profile: OwnedProfile | null): void {
    batch(() => {
      cache$.set({ profile });
      edits$.set(omitEqualFields(edits$.peek(), getStoredDraft()));
    });
  }

  function storeStatus(status: ProviderStatus): void {
    storeProfile({ draft: getStoredDraft(), status, hasUnpublishedChanges: false });
  }

  function discardEdits(): void {
    photoQueue.cancelAllUploads();
    edits$.set({});
  }

  async function fetchProfile(): Promise<void> {
    storeProfile(await backend.business.fetchProfile(userId));
    isCacheStale = false;
  }

  async function refreshProfile(): Promise<void> {
    loadErrorCode$.set(null);
    try {
      await mutex.runExclusive(fetchProfile);
    } catch (error) {
      tasks.reportUnexpectedError(error);
      isCacheStale = true;
      loadErrorCode$.set(getErrorCode(error));
    }
  }

  async function runMutation(mutateProfile: () => Promise<void>): Promise<void> {
    try {
      await mutex.runExclusive(mutateProfile);
    } catch (error) {
      // The server may have applied a mutation whose response was lost.
      isCacheStale = true;
      throw error;
    }
  }

  async function saveEdits(): Promise<void> {
    const submittedEdits = cloneDeep(edits$.peek());
    // Another device, or an attempt whose response was lost, may have changed the server's copy.
    await fetchProfile();
    const profile = getProfile();
    if (profile !== null && !hasFieldEdits()) return;

    const submittedDraft = { ...getStoredDraft(), ...submittedEdits };
    const draft = providerDraftSchema.parse(submittedDraft);
    await backend.business.saveDraft(userId, draft, profile?.draft ?? null);
    const status = profile?.status ?? 'draft';
    batch(() => {
      // A field that changed during the request stays unsaved.
      edits$.set(omitEqualFields(getDraft(), submittedDraft));
      storeProfile({ draft, status, hasUnpublishedChanges: status === 'published' });
    });
  }

  async function publishProfile(): Promise<void> {
    await saveEdits();
    await backend.callFunction('publishProvider', { timeZone: device.locale.timeZone });
    storeStatus('published');
  }

  async function unpublishProfile(): Promise<void> {
    await backend.callFunction('unpublishProvider', {});
    storeStatus('unpublished');
  }

  async function deleteProfile(): Promise<void> {
    await backend.callFunction('deleteProvider', {});
    batch(() => {
      discardEdits();
      storeProfile(null);
    });
  }

  tasks.onDispose(
    deviceStatus.onResume(() => {
      if (isCacheStale) tasks.run(refreshProfile);
    }),
  );

  return {
    isLoaded: () => cache$.get() !== null,
    getLoadErrorCode: () => loadErrorCode$.get(),
    getStatus,
    getDraft,
    hasFieldEdits,
    hasUnsavedEdits,
    hasUnpublishedChanges() {
      const profile = getProfile();
      return (
        profile?.status === 'published' && (profile.hasUnpublishedChanges || hasUnsavedEdits())
      );
    },
    editDraft,
    discardEdits,
    photoQueue,
    getPhotoCount: () => getDraft().photoPaths.length + photoQueue.listPhotos().length,
    removePhoto(objectPath) {
      const { photoPaths } = getDraft();
      if (photoPaths.includes(objectPath)) {
        editDraft({ photoPaths: without(photoPaths, objectPath) });
      } else {
        photoQueue.cancelUpload(objectPath);
      }
    },
    refreshProfile,
    saveDraft: () => runMutation(saveEdits),
    publishProfile: () => runMutation(publishProfile),
    unpublishProfile: () => runMutation(unpublishProfile),
    deleteProfile: () => runMutation(deleteProfile),
  };
}
