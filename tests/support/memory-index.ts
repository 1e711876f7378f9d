import type { BoundingBox } from '@domain/geo';
import { uniq } from 'es-toolkit';
import { sortedIndexBy, sortedLastIndexBy } from 'es-toolkit/compat';

import type { SpatialEntry, SpatialIndex } from '../../functions/src/directory/nearest-search';

const INDEX_ENTRIES_PER_READ = 1_000;

export interface MemoryIndex<Entry extends SpatialEntry> extends SpatialIndex<Entry> {
  usage: { readCount: number };
}

export function sortByLatitude<Entry extends SpatialEntry>(entries: Entry[]) {
  return entries.toSorted((first, second) => first.lat - second.lat);
}

export function createMemoryIndex<Entry extends SpatialEntry>(entries: Entry[]) {
  return createMultiRangeIndex([sortByLatitude(entries)]);
}

/**
 * A (lat, lng) index that counts reads as Firestore bills them: one per document, plus one per
 * 1,000 index entries in the whole latitude band. `ranges` holds the entries of each key of an
 * `array-contains-any` filter, sorted by latitude. Each range costs at least one read per query.
 */
export function createMultiRangeIndex<Entry extends SpatialEntry>(
  ranges: Entry[][],
): MemoryIndex<Entry> {
  const usage = { readCount: 0 };
  const getLatitude = ({ lat }: { lat: number }) => lat;

  function scanRange(range: Entry[], { south, north, west, east }: BoundingBox) {
    const band = range.slice(
      sortedIndexBy(range, { lat: south }, getLatitude),
      sortedLastIndexBy(range, { lat: north }, getLatitude),
    );
    usage.readCount += Math.max(Math.ceil(band.length / INDEX_ENTRIES_PER_READ), 1);
    return band.filter(({ lng }) => lng >= west && lng <= east);
  }

  const scanBox = (box: BoundingBox) => uniq(ranges.flatMap((range) => scanRange(range, box)));

  return {
    usage,
    countEntries: async (box) => scanBox(box).length,
    async listEntries(box) {
      const matches = scanBox(box);
      usage.readCount += matches.length;
      return matches;
    },
  };
}
