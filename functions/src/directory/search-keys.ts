import type { Category } from '@domain/category';
import type { PublishableProvider } from '@domain/provider';
import { uniq } from 'es-toolkit';

import { getPlaceId } from './place-keys';
import { listTokens } from './tokens';

export function getPlaceKey(placeId: string): string {
  return `place:${placeId}`;
}

export function getCategoryKey(categoryId: string): string {
  return `category:${categoryId}`;
}

/**
 * Returns the values of a listing's `searchKeys` array: its categories, its place, and the tokens
 * of its name and offering titles. A token contains no colon, so it cannot equal another key.
 */
export function buildSearchKeys(provider: PublishableProvider, category: Category): string[] {
  const categoryIds = [provider.categoryId, category.parentId].filter((id) => id !== null);
  const texts = [provider.name, ...provider.offerings.map(({ title }) => title)];
  return [
    ...categoryIds.map(getCategoryKey),
    getPlaceKey(getPlaceId(provider)),
    ...uniq(texts.flatMap(listTokens)),
  ];
}
