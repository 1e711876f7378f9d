import type { BoundingBox } from '@domain/geo';
import type { Query } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { parseDocuments } from '../shared/documents';
import type { SpatialEntry, SpatialIndex } from './nearest-search';

/** Firestore's limit on the values of an `array-contains-any` filter. */
export const MAX_QUERY_KEY_COUNT = 30;

/**
 * Firestore allows 100 filters and sort orders in a query's disjunctive normal form. A box query
 * has five filters for each key.
 */
export const MAX_BOX_QUERY_KEY_COUNT = 19;

type EntrySchema<Entry> = z.ZodType<Entry> & { shape: object };

/** Selects the documents that have any of `searchKeys`, or all documents if it is empty. */
export function filterBySearchKeys(documents: Query, searchKeys: string[]): Query {
  if (searchKeys.length === 0) return documents;
  return documents.where('searchKeys', 'array-contains-any', searchKeys);
}

/** Fetches only the fields that `schema` declares. */
export async function fetchEntries<Entry>(
  query: Query,
  schema: EntrySchema<Entry>,
): Promise<Entry[]> {
  const { docs } = await query.select(...Object.keys(schema.shape)).get();
  return parseDocuments(docs, schema);
}

/** An index over `documents`, which have `lat` and `lng` fields. */
export function createFirestoreIndex<Entry extends SpatialEntry>(
  documents: Query,
  schema: EntrySchema<Entry>,
): SpatialIndex<Entry> {
  function buildQuery({ south, north, west, east }: BoundingBox): Query {
    return documents
      .where('lat', '>=', south)
      .where('lat', '<=', north)
      .where('lng', '>=', west)
      .where('lng', '<=', east)
      .orderBy('lat')
      .orderBy('lng');
  }

  return {
    countEntries: async (box) => (await buildQuery(box).count().get()).data().count,
    listEntries: (box) => fetchEntries(buildQuery(box), schema),
  };
}
