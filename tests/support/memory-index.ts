import type { BoundingBox } from '@domain/geo';
import { sortedIndexBy, sortedLastIndexBy } from 'es-toolkit/compat';

import type { SpatialEntry, SpatialIndex } from '../../functions/src/directory/nearest-search';

const INDEX_ENTRIES_PER_READ = 1_000;

export interface MemoryIndex<Entry extends SpatialEntry> extends SpatialIndex<Entry> {
  usage: { readCount: number; queryCount: number };
}

/**
 * A (lat, lng) index that counts reads as Firestore bills them: one per document, plus one per
 * 1,000 index entries in the whole latitude band, and at least one per query.
 */
export function createMemoryIndex<Entry extends SpatialEntry>(
  entries: Entry[],
): MemoryIndex<Entry> {
  const sortedEntries = entries.toSorted((first, second) => first.lat - second.lat);
  const usage = { readCount: 0, queryCount: 0 };
  const getLatitude = ({ lat }: { lat: number }) => lat;

  function scanBox({ south, north, west, east }: BoundingBox) {
    const band = sortedEntries.slice(
      sortedIndexBy(sortedEntries, { lat: south }, getLatitude),
      sortedLastIndexBy(sortedEntries, { lat: north }, getLatitude),
    );
    usage.queryCount += 1;
    usage.readCount += Math.max(Math.ceil(band.length / INDEX_ENTRIES_PER_READ), 1);
    return band.filter(({ lng }) => lng >= west && lng <= east);
  }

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
