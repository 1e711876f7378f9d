import { BUNDLED_CATEGORIES, type Category } from '@domain/category';
import { getErrorCode } from '@domain/errors';
import { DAY_MS } from '@domain/time';

import type { SessionScope } from '@/lib/session/session-scope';

import { createPersistedObservable } from '../shared/persisted-observable';

const CATALOG_TTL_MS = 7 * DAY_MS;

interface FetchedCatalog {
  categories: Category[];
  fetchedAtMs: number;
}

export interface CategoriesStore {
  getCategories: () => Category[];
  getCategory: (categoryId: string | null | undefined) => Category | undefined;
  /** Fetches the server's catalog if the stored one has expired. */
  refreshCatalog: () => void;
}

export function createCategoriesStore({
  backend,
  userStorage,
  tasks,
}: SessionScope): CategoriesStore {
  const catalog$ = createPersistedObservable<FetchedCatalog | null>(
    userStorage,
    'categories',
    null,
  );
  const getCategories = (): Category[] => catalog$.get()?.categories ?? BUNDLED_CATEGORIES;

  async function fetchCatalog(): Promise<void> {
    if (Math.abs(Date.now() - (catalog$.peek()?.fetchedAtMs ?? 0)) < CATALOG_TTL_MS) return;
    try {
      const categories = await backend.categories.fetchCategories();
      if (categories.length > 0) catalog$.set({ categories, fetchedAtMs: Date.now() });
    } catch (error) {
      if (getErrorCode(error) !== 'unavailable') throw error;
    }
  }

  return {
    getCategories,
    getCategory: (categoryId) => getCategories().find(({ id }) => id === categoryId),
    refreshCatalog: () => tasks.run(fetchCatalog),
  };
}
