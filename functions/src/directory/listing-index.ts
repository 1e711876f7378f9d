import { type ProviderSummary, providerSummarySchema } from '@domain/directory';
import type { BoundingBox } from '@domain/geo';
import type { Firestore, Query } from 'firebase-admin/firestore';

import type { SpatialIndex } from './nearest-search';

const SUMMARY_FIELDS = Object.keys(providerSummarySchema.shape);

/** An index over the listings that have `searchKey`, or over all listings if it is null. */
export function createListingIndex(
  firestore: Firestore,
  searchKey: string | null,
): SpatialIndex<ProviderSummary> {
  const allListings = firestore.collection('providerListings');
  const listings =
    searchKey === null ? allListings : allListings.where('searchKeys', 'array-contains', searchKey);

  function buildQuery({ south, north, west, east }: BoundingBox): Query {
    return listings
      .where('lat', '>=', south)
      .where('lat', '<=', north)
      .where('lng', '>=', west)
      .where('lng', '<=', east)
      .orderBy('lat')
      .orderBy('lng');
  }

  return {
    async countEntries(box) {
      return (await buildQuery(box).count().get()).data().count;
    },
    async listEntries(box) {
      const { docs } = await buildQuery(box)
        .select(...SUMMARY_FIELDS)
        .get();
      return docs.map((listing) =>
        providerSummarySchema.parse({ ...listing.data(), id: listing.id }),
      );
    },
  };
}
