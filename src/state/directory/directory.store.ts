import {
  DEFAULT_SEARCH_RADIUS_KM,
  type ProviderListing,
  type ProviderSummary,
  type SearchCursor,
  type SearchRadiusKm,
} from '@domain/directory';
import { type ErrorCode, getErrorCode } from '@domain/errors';
import type { Coordinates } from '@domain/geo';
import { type Observable, observable, observe } from '@legendapp/state';
import { unionBy } from 'es-toolkit/array';

import type { SessionScope } from '@/lib/session/session-scope';

import type { DeviceStatusStore } from '../application/device-status.store';
import type { LocationStore } from '../location/location.store';

/** `label` is null for a point that was chosen on the map. */
export type ChosenPlace = Coordinates & { label: string | null };

export interface DirectoryFilters {
  /** Null selects the user's position. */
  place: ChosenPlace | null;
  categoryId: string | null;
  radiusKm: SearchRadiusKm;
}

type SearchQuery = Omit<DirectoryFilters, 'place'> & { center: Coordinates };

export interface DirectoryResults {
  /** The state of the latest request, for the first page or a later one. */
  status: 'loading' | 'ready' | 'error';
  errorCode: ErrorCode | null;
  providers: ProviderSummary[];
  nextCursor: SearchCursor | null;
  isTruncated: boolean;
}

export interface DirectoryStore {
  filters$: Observable<DirectoryFilters>;
  results$: Observable<DirectoryResults>;
  /** Returns the point from which distances are measured. */
  getCenter: () => Coordinates | null;
  reloadResults: () => Promise<void>;
  loadNextPage: () => Promise<void>;
  fetchProvider: (providerId: string) => Promise<ProviderListing>;
}

interface DirectoryDependencies {
  location: LocationStore;
  deviceStatus: DeviceStatusStore;
}

function createEmptyResults(): DirectoryResults {
  return {
    status: 'loading',
    errorCode: null,
    providers: [],
    nextCursor: null,
    isTruncated: false,
  };
}

export function createDirectoryStore(
  { backend, tasks }: SessionScope,
  { location, deviceStatus }: DirectoryDependencies,
): DirectoryStore {
  const filters$ = observable<DirectoryFilters>({
    place: null,
    categoryId: null,
    radiusKm: DEFAULT_SEARCH_RADIUS_KM,
  });
  const results$ = observable(createEmptyResults());
  const getCenter = (): Coordinates | null =>
    filters$.place.get() ?? location.state$.position.get();
  let latestRequestId = 0;

  function getQuery(): SearchQuery | null {
    const center = getCenter();
    const { categoryId, radiusKm } = filters$.get();
    return center && { categoryId, radiusKm, center };
  }

  async function loadPage(query: SearchQuery | null, cursor: SearchCursor | null): Promise<void> {
    latestRequestId += 1;
    const requestId = latestRequestId;
    if (cursor === null) results$.set(createEmptyResults());
    else results$.assign({ status: 'loading', errorCode: null });
    if (query === null) return;

    try {
      const page = await backend.callFunction('searchProviders', { ...query, cursor });
      if (requestId !== latestRequestId) return;
      // A provider who moves between two requests can appear on both pages.
      const providers = unionBy(results$.providers.peek(), page.providers, ({ id }) => id);
      results$.assign({ ...page, providers, status: 'ready' });
    } catch (error) {
      if (requestId !== latestRequestId) return;
      results$.assign({ status: 'error', errorCode: getErrorCode(error) });
    }
  }

  async function loadNextPage(): Promise<void> {
    const { status, nextCursor } = results$.peek();
    if (status !== 'loading' && nextCursor !== null) await loadPage(getQuery(), nextCursor);
  }

  async function retryFailedPage(): Promise<void> {
    const { status, nextCursor } = results$.peek();
    if (status === 'error') await loadPage(getQuery(), nextCursor);
  }

  tasks.onDispose(observe(getQuery, ({ value }) => tasks.run(() => loadPage(value ?? null, null))));
  tasks.onDispose(deviceStatus.onResume(() => tasks.run(retryFailedPage)));

  return {
    filters$,
    results$,
    getCenter,
    reloadResults: () => loadPage(getQuery(), null),
    loadNextPage,
    fetchProvider: (providerId) => backend.callFunction('getProvider', { providerId }),
  };
}
