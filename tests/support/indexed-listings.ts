import { BUNDLED_CATEGORIES } from '@domain/category';

import { buildSearchKeys } from '../../functions/src/directory/search-keys';
import type { IndexedListing, SearchPlan } from '../../functions/src/directory/search-plan';
import { createListing } from './listings';

/** A listing with the search keys that publishing gives it. */
export function createIndexedListing({ offeringTitles = [], ...fields }) {
  const offerings = offeringTitles.map((title) => ({
    id: title,
    kind: 'service',
    title,
    priceText: null,
    detail: '',
  }));
  const listing = createListing({ offerings, ...fields });
  const category = BUNDLED_CATEGORIES.find(({ id }) => id === listing.categoryId)!;
  return { ...listing, searchKeys: buildSearchKeys(listing, category) };
}

/** Applies the plan's `array-contains-any` filter as Firestore does. */
export function filterByQueryKeys<Listing extends IndexedListing>(
  listings: Listing[],
  { queryKeys }: SearchPlan,
) {
  if (queryKeys.length === 0) return listings;
  return listings.filter(({ searchKeys }) => queryKeys.some((key) => searchKeys.includes(key)));
}

export function applyPlan<Listing extends IndexedListing>(listings: Listing[], plan: SearchPlan) {
  return filterByQueryKeys(listings, plan).filter(plan.isMatch);
}

/** One listing in each sub-category, with a name that no search matches. */
export function createListingPerSubcategory() {
  return BUNDLED_CATEGORIES.filter(({ parentId }) => parentId !== null).map(({ id }) =>
    createIndexedListing({ name: 'Zulu', categoryId: id }),
  );
}
