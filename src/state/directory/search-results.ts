import type { CallableInput } from '@domain/callables';
import type { ProviderSummary, SearchCursor } from '@domain/directory';
import { type ErrorCode, getErrorCode } from '@domain/errors';
import { type Observable, observable } from '@legendapp/state';
import { unionBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { Backend } from '@/lib/backend/backend';

export type SearchQuery = Omit<CallableInput<'searchProviders'>, 'cursor'>;

export interface DirectoryResults {
  /** The state of the latest request, for the first page or a later one. */
  status: 'loading' | 'ready' | 'error';
  errorCode: ErrorCode | null;
  providers: ProviderSummary[];
  nextCursor: SearchCursor | null;
  isTruncated: boolean;
}

/** The pages of the current query. A response to an earlier request is discarded. */
export interface SearchResults {
  results$: Observable<DirectoryResults>;
  /** Clears the results and loads the first page, unless `query` equals the current one. */
  setQuery: (query: SearchQuery | null) => Promise<void>;
  /** Clears the results and loads the first page, for when they are known to be outdated. */
  reloadResults: () => Promise<void>;
  loadNextPage: () => Promise<void>;
  retryFailedPage: () => Promise<void>;
  /** Replaces the results with a new first page. On failure it rejects and keeps them. */
  refreshResults: () => Promise<void>;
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

export function createSearchResults(backend: Backend): SearchResults {
  const results$ = observable(createEmptyResults());
  let query: SearchQuery | null = null;
  let latestRequestId = 0;

  /** Returns a function that tells whether the request is still the latest one. */
  function startRequest(): () => boolean {
    latestRequestId += 1;
    const requestId = latestRequestId;
    return () => requestId === latestRequestId;
  }

  async function loadPage(cursor: SearchCursor | null): Promise<void> {
    const isLatest = startRequest();
    if (cursor === null) results$.set(createEmptyResults());
    else results$.assign({ status: 'loading', errorCode: null, nextCursor: cursor });
    if (query === null) return;

    try {
      const page = await backend.callFunction('searchProviders', { ...query, cursor });
      if (!isLatest()) return;
      // The server reached its scan limit before it found a match.
      if (page.providers.length === 0 && page.nextCursor) return await loadPage(page.nextCursor);
      // A provider who moves between two requests can appear on both pages.
      const providers = unionBy(results$.providers.peek(), page.providers, ({ id }) => id);
      results$.assign({ ...page, providers, status: 'ready' });
    } catch (error) {
      if (isLatest()) results$.assign({ status: 'error', errorCode: getErrorCode(error) });
    }
  }

  return {
    results$,
    async setQuery(nextQuery) {
      if (isEqual(nextQuery, query)) return;
      query = nextQuery;
      await loadPage(null);
    },
    reloadResults: () => loadPage(null),
    async loadNextPage() {
      const { status, nextCursor } = results$.peek();
      if (status === 'ready' && nextCursor !== null) await loadPage(nextCursor);
    },
    async retryFailedPage() {
      const { status, nextCursor } = results$.peek();
      if (status === 'error') await loadPage(nextCursor);
    },
    async refreshResults() {
      if (query === null || results$.status.peek() === 'loading') return;
      const isLatest = startRequest();
      const page = await backend.callFunction('searchProviders', { ...query, cursor: null });
      if (!isLatest()) return;
      results$.set({ ...page, status: 'ready', errorCode: null });
      if (page.providers.length === 0 && page.nextCursor) await loadPage(page.nextCursor);
    },
  };
}
