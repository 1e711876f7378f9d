import type { CallableOutput, ParsedCallableInput } from '@domain/callables';

import { listBlockedUserIds } from '../shared/blocks';
import type { Caller } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { createListingIndex } from './listing-index';
import { omitInactivePromotions } from './listings';
import { findNearest } from './nearest-search';
import { getCategoryKey } from './search-keys';

export async function searchProviders(
  { firestore, getNowMs }: BackendContext,
  { center, radiusKm, categoryId, cursor }: ParsedCallableInput<'searchProviders'>,
  caller: Caller,
): Promise<CallableOutput<'searchProviders'>> {
  const blockedUserIds = await listBlockedUserIds(firestore, caller.userId);
  const index = createListingIndex(firestore, categoryId && getCategoryKey(categoryId));
  const { entries, nextCursor, isTruncated } = await findNearest(index, {
    center,
    radiusKm,
    cursor,
    isMatch: (listing) => !blockedUserIds.has(listing.id),
  });
  const providers = entries.map((listing) => omitInactivePromotions(listing, getNowMs()));
  return { providers, nextCursor, isTruncated };
}
