import type { Category } from '@domain/category';
import type { PublishableProvider } from '@domain/provider';

export function getCategoryKey(categoryId: string): string {
  return `category:${categoryId}`;
}

/** Returns the values of a listing's `searchKeys` array. A query filters on one of them. */
export function buildSearchKeys(provider: PublishableProvider, category: Category): string[] {
  return [provider.categoryId, category.parentId].filter((id) => id !== null).map(getCategoryKey);
}
