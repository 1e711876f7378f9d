import { type ProviderListing, type ProviderSummary, SEARCH_DEBOUNCE_MS } from '@domain/directory';
import type { Coordinates } from '@domain/geo';
import { collapseWhitespace } from '@domain/text';
import { batch, type Observable, observable, observe } from '@legendapp/state';
import { debounce } from 'es-toolkit/function';

import type { SessionScope } from '@/lib/session/session-scope';

import type { DeviceStatusStore } from '../application/device-status.store';
import type { LocationStore } from '../location/location.store';
import type { BlocksStore } from '../safety/blocks.store';
import { createPersistedObservable } from '../shared/persisted-observable';
import { createDefaultFilters, type DirectoryFilters } from './directory-filters';
import { createSearchResults, type SearchQuery, type SearchResults } from './search-results';

export interface DirectoryStore extends Omit<SearchResults, 'setQuery'> {
  /** Remembered between launches. Changing them starts a search. */
  filters$: Observable<DirectoryFilters>;
  /** The edits in the filter sheet that the user has not applied yet. */
  pendingFilters$: Observable<Partial<DirectoryFilters>>;
  /** The content of the search field. It starts a search after SEARCH_DEBOUNCE_MS. */
  searchText$: Observable<string>;
  /** No search is sent before this call, so a launch that only opens chats costs no reads. */
  activateSearch: () => void;
  /** Clears the text and the category, and keeps the area. */
  clearSearch: () => void;
  /** Returns the point from which distances are measured. */
  getCenter: () => Coordinates | null;
  /** Returns the loaded results, without the providers that were blocked since. */
  getProviders: () => ProviderSummary[];
  fetchProvider: (providerId: string) => Promise<ProviderListing>;
}

interface DirectoryDependencies {
  blocks: BlocksStore;
  location: LocationStore;
  deviceStatus: DeviceStatusStore;
}

export function createDirectoryStore(
  { backend, tasks, userStorage }: SessionScope,
  { blocks, location, deviceStatus }: DirectoryDependencies,
): DirectoryStore {
  const filters$ = createPersistedObservable(
    userStorage,
    'directoryFilters',
    createDefaultFilters(),
  );
  const searchText$ = observable('');
  const queryText$ = observable('');
  const isActive$ = observable(false);
  const { setQuery, ...results } = createSearchResults(backend);

  function getCenter(): Coordinates | null {
    return filters$.place.get() ?? location.state$.position.get();
  }

  function getQuery(): SearchQuery | null {
    const center = getCenter();
    if (center === null || !isActive$.get()) return null;
    const { categoryId, radiusKm } = filters$.get();
    return {
      center: { lat: center.lat, lng: center.lng },
      radiusKm,
      categoryId,
      text: queryText$.get(),
    };
  }

  function startSearch(query: SearchQuery | null): void {
    tasks.run(() => setQuery(query));
  }

  const updateQueryText = debounce((text: string) => queryText$.set(text), SEARCH_DEBOUNCE_MS);
  searchText$.onChange(({ value }) => {
    updateQueryText(collapseWhitespace(value));
    if (value === '') updateQueryText.flush();
  });

  tasks.onDispose(updateQueryText.cancel);
  tasks.onDispose(observe(getQuery, ({ value }) => startSearch(value ?? null)));
  tasks.onDispose(deviceStatus.onResume(() => tasks.run(results.retryFailedPage)));
  tasks.onDispose(
    observe(blocks.listBlockedUserIds, ({ previous }) => {
      // The server omitted these users while they were blocked.
      if (previous?.some((userId) => !blocks.isBlocked(userId))) tasks.run(results.reloadResults);
    }),
  );

  return {
    ...results,
    filters$,
    pendingFilters$: observable<Partial<DirectoryFilters>>({}),
    searchText$,
    activateSearch: () => isActive$.set(true),
    clearSearch: () =>
      batch(() => {
        searchText$.set('');
        queryText$.set('');
        filters$.categoryId.set(null);
      }),
    getCenter,
    getProviders: () => results.results$.providers.get().filter(({ id }) => !blocks.isBlocked(id)),
    fetchProvider: (providerId) => backend.callFunction('getProvider', { providerId }),
  };
}
