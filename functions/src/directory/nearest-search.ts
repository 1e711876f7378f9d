import { SEARCH_PAGE_SIZE, type SearchCursor } from '@domain/directory';
import {
  type BoundingBox,
  computeBoundingBox,
  computeDistanceKm,
  type Coordinates,
  subtractBoundingBox,
} from '@domain/geo';

import { findHalfWidthKm } from './box-sizing';

/** Paging stops when the box around the cursor holds more entries than this. */
export const MAX_SEARCH_DEPTH = 1_000;

/** A circle covers 79% of its box, so a box of 32 entries usually proves the nearest 20. */
const BOX_ENTRIES_PER_RESULT = 1.6;
const MIN_ADDED_ENTRIES = 8;

export type SpatialEntry = Coordinates & { id: string };

export interface SpatialIndex<Entry extends SpatialEntry> {
  countEntries: (box: BoundingBox) => Promise<number>;
  listEntries: (box: BoundingBox) => Promise<Entry[]>;
}

export interface NearestQuery<Entry> {
  center: Coordinates;
  radiusKm: number;
  cursor: SearchCursor | null;
  /** A filter that the index cannot apply. */
  isMatch: (entry: Entry) => boolean;
}

export interface NearestPage<Entry> {
  entries: Entry[];
  nextCursor: SearchCursor | null;
  isTruncated: boolean;
}

type Candidate<Entry> = SearchCursor & { entry: Entry };

/**
 * Returns the next page of entries in exact (distance, id) order without reading the whole radius.
 * It reads a box around the center and widens it until the circle inside the box holds a page.
 */
export async function findNearest<Entry extends SpatialEntry>(
  index: SpatialIndex<Entry>,
  query: NearestQuery<Entry>,
): Promise<NearestPage<Entry>> {
  const { center, radiusKm, cursor } = query;
  const countWithin = (km: number): Promise<number> =>
    index.countEntries(computeBoundingBox(center, km));

  let halfWidthKm = Math.min(cursor?.distanceKm ?? 0, radiusKm);
  let entryCount = cursor ? await countWithin(halfWidthKm) : 0;
  if (entryCount > MAX_SEARCH_DEPTH) return { entries: [], nextCursor: null, isTruncated: true };

  const entriesById = new Map<string, Entry>();
  let fetchedBox: BoundingBox | null = null;
  let candidates: Candidate<Entry>[] = [];

  for (;;) {
    const missingCount = SEARCH_PAGE_SIZE - candidates.length;
    // With a full page of candidates, no entry beyond the last candidate can be a result.
    halfWidthKm =
      candidates[SEARCH_PAGE_SIZE - 1]?.distanceKm ??
      (await findHalfWidthKm(countWithin, {
        innerKm: halfWidthKm,
        innerCount: entryCount,
        addedCount: Math.max(missingCount * BOX_ENTRIES_PER_RESULT, MIN_ADDED_ENTRIES),
        maxKm: radiusKm,
      }));

    const box = computeBoundingBox(center, halfWidthKm);
    const addedBoxes = fetchedBox ? subtractBoundingBox(box, fetchedBox) : [box];
    const addedEntries = await Promise.all(addedBoxes.map(index.listEntries));
    for (const entry of addedEntries.flat()) entriesById.set(entry.id, entry);
    fetchedBox = box;
    entryCount = entriesById.size;
    candidates = selectCandidates([...entriesById.values()], query);

    const last = candidates[SEARCH_PAGE_SIZE - 1];
    if (halfWidthKm >= (last?.distanceKm ?? radiusKm)) {
      return {
        entries: candidates.map(({ entry }) => entry),
        nextCursor: last ? { distanceKm: last.distanceKm, id: last.id } : null,
        isTruncated: false,
      };
    }
  }
}

/** Returns the first page of the matching `entries` that follow the cursor within the radius. */
function selectCandidates<Entry extends SpatialEntry>(
  entries: Entry[],
  { center, radiusKm, cursor, isMatch }: NearestQuery<Entry>,
): Candidate<Entry>[] {
  return entries
    .filter(isMatch)
    .map((entry) => ({ entry, id: entry.id, distanceKm: computeDistanceKm(center, entry) }))
    .filter((candidate) => candidate.distanceKm <= radiusKm)
    .filter((candidate) => cursor === null || compareSortKeys(candidate, cursor) > 0)
    .sort(compareSortKeys)
    .slice(0, SEARCH_PAGE_SIZE);
}

function compareSortKeys(first: SearchCursor, second: SearchCursor): number {
  if (first.distanceKm !== second.distanceKm) return first.distanceKm - second.distanceKm;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}
