import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { providerSummarySchema } from '@domain/directory';
import { omit } from 'es-toolkit';
import { z } from 'zod';

import { listBlockedUserIds } from '../shared/blocks';
import type { Caller } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { createFirestoreIndex, filterBySearchKeys } from './firestore-index';
import { omitInactivePromotions } from './listings';
import { findNearest } from './nearest-search';
import { createSearchPlan } from './search-plan';

const indexedSummarySchema = providerSummarySchema.extend({ searchKeys: z.array(z.string()) });

export async function searchProviders(
  { firestore, getNowMs }: BackendContext,
  { center, radiusKm, categoryId, text, cursor }: ParsedCallableInput<'searchProviders'>,
  caller: Caller,
): Promise<CallableOutput<'searchProviders'>> {
  const blockedUserIds = await listBlockedUserIds(firestore, caller.userId);
  const { queryKeys, isMatch } = createSearchPlan(text ?? '', categoryId);
  const listings = filterBySearchKeys(firestore.collection('providerListings'), queryKeys);
  const index = createFirestoreIndex(listings, indexedSummarySchema);
  const { entries, nextCursor, isTruncated } = await findNearest(index, {
    center,
    radiusKm,
    cursor,
    isMatch: (listing) => !blockedUserIds.has(listing.id) && isMatch(listing),
  });
  const providers = entries.map((listing) =>
    omitInactivePromotions(omit(listing, ['searchKeys']), getNowMs()),
  );
  return { providers, nextCursor, isTruncated };
}
