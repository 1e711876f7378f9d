import { providerSummarySchema } from '@domain/directory';
import { compact, isEqual, maxBy, medianBy, uniq } from 'es-toolkit';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import { filterBySearchKeys } from './firestore-index';
import { buildPlaceKeys, getPlaceId } from './place-keys';
import { getPlaceKey } from './search-keys';

/** The number of listings from which a place's position and spelling are computed. */
const SAMPLE_SIZE = 25;

const listingAreaSchema = providerSummarySchema.pick({ areaLabel: true, lat: true, lng: true });

/** Recomputes the places that a listing left and joined. A version that does not exist is undefined. */
export async function refreshListingPlaces(
  firestore: Firestore,
  listingVersions: [before: DocumentData | undefined, after: DocumentData | undefined],
): Promise<void> {
  const [before, after] = listingVersions.map(
    (version) => listingAreaSchema.safeParse(version).data,
  );
  if (isEqual(before, after)) return;
  const placeIds = uniq(compact([before, after]).map(getPlaceId));
  for (const placeId of placeIds) await refreshPlace(firestore, placeId);
}

async function refreshPlace(firestore: Firestore, placeId: string): Promise<void> {
  const placeRef = firestore.doc(`places/${placeId}`);
  const listings = filterBySearchKeys(firestore.collection('providerListings'), [
    getPlaceKey(placeId),
  ]);

  await firestore.runTransaction(async (transaction) => {
    // Locking the place orders concurrent refreshes. The queries run outside the transaction, so
    // that they lock no listing; a listing that changes meanwhile triggers another refresh.
    await transaction.get(placeRef);
    const [sampleSnapshot, countSnapshot] = await Promise.all([
      listings.select('areaLabel', 'lat', 'lng').limit(SAMPLE_SIZE).get(),
      listings.count().get(),
    ]);
    const areas = sampleSnapshot.docs.map((listing) => listingAreaSchema.parse(listing.data()));
    const label = findMostFrequent(areas.map(({ areaLabel }) => areaLabel));
    if (label === undefined) {
      transaction.delete(placeRef);
      return;
    }
    transaction.set(placeRef, {
      label,
      lat: medianBy(areas, ({ lat }) => lat),
      lng: medianBy(areas, ({ lng }) => lng),
      providerCount: countSnapshot.data().count,
      searchKeys: buildPlaceKeys(label),
    });
  });
}

function findMostFrequent(values: string[]): string | undefined {
  return maxBy(values, (value) => values.filter((other) => other === value).length);
}
