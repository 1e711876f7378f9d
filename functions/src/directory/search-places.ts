import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { SEARCH_PAGE_SIZE } from '@domain/directory';
import { computeDistanceKm, type Coordinates } from '@domain/geo';
import { type Place, placeSchema } from '@domain/place';
import { chunk, sortBy, uniqBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import type { BackendContext } from '../shared/context';
import {
  createFirestoreIndex,
  fetchEntries,
  filterBySearchKeys,
  MAX_QUERY_KEY_COUNT,
} from './firestore-index';
import { findNearest } from './nearest-search';
import { getPrefixKey, listAddressKeys, normalizePlaceName } from './place-keys';

const NEARBY_RADIUS_KM = 50;

/** An area on a cell boundary has a document in each cell. Within this distance they are merged. */
const MERGE_DISTANCE_KM = 5;

/** Lists the matching places: nearest to `origin` first, or largest first without an origin. */
export async function searchPlaces(
  { firestore }: BackendContext,
  { text, origin }: ParsedCallableInput<'places'>,
): Promise<CallableOutput<'places'>> {
  const allPlaces = firestore.collection('places');
  const prefixMatches = await findByPrefix(allPlaces, text, origin);
  const matches = prefixMatches.length > 0 ? prefixMatches : await findInAddress(allPlaces, text);
  const sortedMatches = sortBy(
    uniqBy(matches, ({ id }) => id),
    [(place) => (origin ? computeDistanceKm(origin, place) : -place.providerCount)],
  );
  return { places: mergeDuplicates(sortedMatches).slice(0, SEARCH_PAGE_SIZE) };
}

async function findByPrefix(
  allPlaces: Query,
  text: string,
  origin: Coordinates | null,
): Promise<Place[]> {
  const prefixKey = getPrefixKey(text);
  const matches = filterBySearchKeys(allPlaces, prefixKey === '' ? [] : [prefixKey]);
  if (origin === null) return listLargest(matches);

  const { entries } = await findNearest(createFirestoreIndex(matches, placeSchema), {
    center: origin,
    radiusKm: NEARBY_RADIUS_KM,
    cursor: null,
    isMatch: () => true,
  });
  const needsDistantPlaces = prefixKey !== '' && entries.length < SEARCH_PAGE_SIZE;
  return needsDistantPlaces ? [...entries, ...(await listLargest(matches))] : entries;
}

async function findInAddress(allPlaces: Query, address: string): Promise<Place[]> {
  const batches = chunk(listAddressKeys(address), MAX_QUERY_KEY_COUNT);
  const places = await Promise.all(
    batches.map((keys) => listLargest(filterBySearchKeys(allPlaces, keys))),
  );
  return places.flat();
}

function listLargest(places: Query): Promise<Place[]> {
  return fetchEntries(places.orderBy('providerCount', 'desc').limit(SEARCH_PAGE_SIZE), placeSchema);
}

function mergeDuplicates(places: Place[]): Place[] {
  const mergedPlaces: Place[] = [];
  for (const place of places) {
    const duplicate = mergedPlaces.find(
      (other) =>
        normalizePlaceName(other.label) === normalizePlaceName(place.label) &&
        computeDistanceKm(other, place) <= MERGE_DISTANCE_KM,
    );
    if (duplicate) duplicate.providerCount += place.providerCount;
    else mergedPlaces.push({ ...place });
  }
  return mergedPlaces;
}
