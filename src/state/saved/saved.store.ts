import { type ProviderSummary, providerSummarySchema } from '@domain/directory';
import { AppError, type ErrorCode, getErrorCode } from '@domain/errors';
import { MAX_SAVED_PROVIDER_COUNT, type SavedProviders } from '@domain/saved-providers';
import { observable } from '@legendapp/state';
import { Mutex } from 'async-mutex';
import { once } from 'es-toolkit/function';

import type { SessionScope } from '@/lib/session/session-scope';

import type { DeviceStatusStore } from '../application/device-status.store';
import { createPersistedObservable } from '../shared/persisted-observable';

export interface SavedStore {
  /** Returns null until this device has a copy of the list. */
  getList: () => SavedProviders | null;
  getLoadErrorCode: () => ErrorCode | null;
  /** Includes a change that the server has not confirmed yet. */
  isSaved: (providerId: string) => boolean;
  /** Never rejects. `getLoadErrorCode` reports a failure. */
  refreshList: () => Promise<void>;
  /** Refreshes the list on the first call of a session only. */
  refreshListOnce: () => void;
  setSaved: (provider: ProviderSummary, isSaved: boolean) => Promise<void>;
  removeUnavailableProviders: () => Promise<void>;
}

export function createSavedStore(
  { userId, backend, userStorage, tasks }: SessionScope,
  deviceStatus: DeviceStatusStore,
): SavedStore {
  const list$ = createPersistedObservable<SavedProviders | null>(
    userStorage,
    'savedProviders',
    null,
  );
  const loadErrorCode$ = observable<ErrorCode | null>(null);
  const pendingChanges$ = observable(new Map<string, boolean>());
  // Requests run one at a time, so that a slow refresh cannot undo a later change.
  const mutex = new Mutex();

  function listSavedIds(): string[] {
    const { providers = [], unavailableIds = [] } = list$.get() ?? {};
    return [...providers.map(({ id }) => id), ...unavailableIds];
  }

  function getListWithout(providerIds: string[]): SavedProviders {
    const { providers = [], unavailableIds = [] } = list$.peek() ?? {};
    return {
      providers: providers.filter(({ id }) => !providerIds.includes(id)),
      unavailableIds: unavailableIds.filter((id) => !providerIds.includes(id)),
    };
  }

  async function refreshList(): Promise<void> {
    loadErrorCode$.set(null);
    try {
      await mutex.runExclusive(async () =>
        list$.set(await backend.callFunction('listSavedProviders', {})),
      );
    } catch (error) {
      loadErrorCode$.set(getErrorCode(error));
    }
  }

  async function addProvider(provider: ProviderSummary): Promise<void> {
    const { providers, unavailableIds } = getListWithout([provider.id]);
    if (providers.length + unavailableIds.length >= MAX_SAVED_PROVIDER_COUNT) {
      throw new AppError('saved-list-full', `The list has ${MAX_SAVED_PROVIDER_COUNT} entries`);
    }
    await backend.saved.addProvider(userId, provider.id);
    list$.set({ providers: [providerSummarySchema.parse(provider), ...providers], unavailableIds });
  }

  async function removeProviders(providerIds: string[]): Promise<void> {
    await backend.saved.removeProviders(userId, providerIds);
    list$.set(getListWithout(providerIds));
  }

  async function setSaved(provider: ProviderSummary, isSaved: boolean): Promise<void> {
    pendingChanges$.set(provider.id, isSaved);
    try {
      await mutex.runExclusive(() =>
        isSaved ? addProvider(provider) : removeProviders([provider.id]),
      );
    } finally {
      pendingChanges$.delete(provider.id);
    }
  }

  tasks.onDispose(
    deviceStatus.onResume(() => {
      if (loadErrorCode$.peek() !== null) tasks.run(refreshList);
    }),
  );

  return {
    getList: () => list$.get(),
    getLoadErrorCode: () => loadErrorCode$.get(),
    isSaved: (providerId) =>
      pendingChanges$.get(providerId).get() ?? listSavedIds().includes(providerId),
    refreshList,
    refreshListOnce: once(() => tasks.run(refreshList)),
    setSaved,
    removeUnavailableProviders: () =>
      mutex.runExclusive(() => removeProviders(list$.peek()?.unavailableIds ?? [])),
  };
}
