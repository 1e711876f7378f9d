import type { Category } from '@domain/category';
import type { PublishableProvider } from '@domain/provider';

import { getPlaceId } from './place-keys';

export function getPlaceKey(placeId: string): string {
  return `place:${placeId}`;
}

export function getCategoryKey(categoryId: string): string {
  return `category:${categoryId}`;
}

/** Returns the values of a listing's `searchKeys` array. A query filters on one of them. */
export function buildSearchKeys(provider: PublishableProvider, category: Category): string[] {
  const categoryIds = [provider.categoryId, category.parentId].filter((id) => id !== null);
  return [...categoryIds.map(getCategoryKey), getPlaceKey(getPlaceId(provider))];
}
