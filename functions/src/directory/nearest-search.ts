import { SEARCH_PAGE_SIZE, type SearchCursor } from '@domain/directory';
import {
  type BoundingBox,
  computeBoundingBox,
  computeDistanceKm,
  computeInscribedBox,
  type Coordinates,
  subtractBoundingBox,
} from '@domain/geo';
import { memoize, unionBy } from 'es-toolkit';

import { findHalfWidthKm } from './box-sizing';

/** Paging stops when the box around the cursor holds more entries than this. */
export const MAX_SEARCH_DEPTH = 1_000;

/** A call stops widening after it has examined this many entries, and returns a short page. */
export const SCAN_LIMIT = 200;

/** A circle covers 79% of its box, so a box of 32 entries usually proves the nearest 20. */
const BOX_ENTRIES_PER_RESULT = 1.6;

/** The smallest step by which a box widens, which bounds the number of round trips. */
const MIN_ADDED_ENTRIES = 8;
const MIN_GROWTH_FRACTION = 0.1;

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

type Candidate<Entry> = SearchCursor & { entry: Entry; isMatch: boolean };

/**
 * Returns the next page of entries in exact (distance, id) order without reading the whole radius.
 * It reads a box around the center and widens it until the circle inside the box holds a page of
 * matches or SCAN_LIMIT entries.
 */
export async function findNearest<Entry extends SpatialEntry>(
  index: SpatialIndex<Entry>,
  query: NearestQuery<Entry>,
): Promise<NearestPage<Entry>> {
  const { center, radiusKm, cursor } = query;
  const countEntriesInBox = memoize((km: number) =>
    index.countEntries(computeBoundingBox(center, km)),
  );

  let halfWidthKm = Math.min(cursor?.distanceKm ?? 0, radiusKm);
  if (cursor && (await countEntriesInBox(halfWidthKm)) > MAX_SEARCH_DEPTH) {
    return { entries: [], nextCursor: null, isTruncated: true };
  }

  // Earlier pages have examined every entry that is closer than the cursor.
  let examinedBox = computeInscribedBox(center, halfWidthKm);
  let candidates: Candidate<Entry>[] = [];

  async function computeNextHalfWidthKm(): Promise<number> {
    // With a full page of matches, no entry beyond the last of them can be a result.
    const lastMatch = selectMatches(candidates)[SEARCH_PAGE_SIZE - 1];
    if (lastMatch) return lastMatch.distanceKm;

    const isFirstBox = cursor === null && halfWidthKm === 0;
    return findHalfWidthKm(countEntriesInBox, {
      innerKm: halfWidthKm,
      innerCount: isFirstBox ? 0 : await countEntriesInBox(halfWidthKm),
      addedCount: estimateEntriesToAdd(candidates),
      maxKm: radiusKm,
    });
  }

  for (;;) {
    halfWidthKm = await computeNextHalfWidthKm();
    const box = computeBoundingBox(center, halfWidthKm);
    const addedBoxes = examinedBox ? subtractBoundingBox(box, examinedBox) : [box];
    const addedEntries = await Promise.all(addedBoxes.map(index.listEntries));
    const addedCandidates = toCandidates(addedEntries.flat(), query);
    candidates = unionBy(candidates, addedCandidates, ({ id }) => id).sort(compareSortKeys);
    examinedBox = box;

    // The order is final only inside the circle. An unread entry may precede one in a corner.
    const ordered = candidates.filter(({ distanceKm }) => distanceKm <= halfWidthKm);
    const matches = selectMatches(ordered);
    if (matches.length === SEARCH_PAGE_SIZE) return createPage(matches, matches.at(-1));
    if (halfWidthKm >= radiusKm) return createPage(matches, undefined);
    if (ordered.length >= SCAN_LIMIT) return createPage(matches, ordered.at(-1));
  }
}

/** Keeps the `entries` that follow the cursor within the radius. */
function toCandidates<Entry extends SpatialEntry>(
  entries: Entry[],
  { center, radiusKm, cursor, isMatch }: NearestQuery<Entry>,
): Candidate<Entry>[] {
  return entries
    .map((entry) => ({ entry, id: entry.id, distanceKm: computeDistanceKm(center, entry) }))
    .filter((candidate) => candidate.distanceKm <= radiusKm)
    .filter((candidate) => cursor === null || compareSortKeys(candidate, cursor) > 0)
    .map((candidate) => ({ ...candidate, isMatch: isMatch(candidate.entry) }));
}

function selectMatches<Entry>(candidates: Candidate<Entry>[]): Candidate<Entry>[] {
  return candidates.filter(({ isMatch }) => isMatch).slice(0, SEARCH_PAGE_SIZE);
}

/** Estimates the entries that complete the page, from the fraction that has matched so far. */
function estimateEntriesToAdd(candidates: Candidate<unknown>[]): number {
  const matchCount = selectMatches(candidates).length;
  const matchFraction = (matchCount + 1) / (candidates.length + 1);
  const requiredCount = ((SEARCH_PAGE_SIZE - matchCount) / matchFraction) * BOX_ENTRIES_PER_RESULT;
  const allowedCount = SCAN_LIMIT * BOX_ENTRIES_PER_RESULT - candidates.length;
  return Math.max(
    Math.min(requiredCount, allowedCount),
    MIN_ADDED_ENTRIES,
    candidates.length * MIN_GROWTH_FRACTION,
  );
}

function createPage<Entry>(
  matches: Candidate<Entry>[],
  lastExamined: SearchCursor | undefined,
): NearestPage<Entry> {
  return {
    entries: matches.map(({ entry }) => entry),
    nextCursor: lastExamined ? { distanceKm: lastExamined.distanceKm, id: lastExamined.id } : null,
    isTruncated: false,
  };
}

function compareSortKeys(first: SearchCursor, second: SearchCursor): number {
  if (first.distanceKm !== second.distanceKm) return first.distanceKm - second.distanceKm;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}
