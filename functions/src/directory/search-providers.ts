import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { providerSummarySchema } from '@domain/directory';
import { omit } from 'es-toolkit';
import { z } from 'zod';

import { listBlockPeerIds } from '../shared/blocks';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { createFirestoreIndex, filterBySearchKeys } from './firestore-index';
import { omitInactivePromotions } from './listings';
import { findNearest } from './nearest-search';
import { createFallbackPlan, createSearchPlan, type SearchPlan } from './search-plan';

const indexedSummarySchema = providerSummarySchema.extend({ searchKeys: z.array(z.string()) });

export async function searchProviders(
  { firestore, getNowMs }: BackendContext,
  { center, radiusKm, categoryId, text = '', cursor }: ParsedCallableInput<'searchProviders'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'searchProviders'>> {
  const blockPeerIds = await listBlockPeerIds(firestore, userId);

  async function findPage({
    queryKeys,
    isMatch,
  }: SearchPlan): Promise<CallableOutput<'searchProviders'>> {
    const listings = filterBySearchKeys(firestore.collection('providerListings'), queryKeys);
    const index = createFirestoreIndex(listings, indexedSummarySchema);
    const { entries, nextCursor, isTruncated } = await findNearest(index, {
      center,
      radiusKm,
      cursor,
      isMatch: (listing) => !blockPeerIds.has(listing.id) && isMatch(listing),
    });
    const providers = entries.map((listing) =>
      omitInactivePromotions(omit(listing, ['searchKeys']), getNowMs()),
    );
    return { providers, nextCursor, isTruncated };
  }

  async function findFallbackPage(): Promise<CallableOutput<'searchProviders'>> {
    const plan = createFallbackPlan(text, categoryId);
    if (plan === null) return { providers: [], nextCursor: null, isTruncated: false };
    const page = await findPage(plan);
    return { ...page, nextCursor: page.nextCursor && { ...page.nextCursor, isFallback: true } };
  }

  if (cursor?.isFallback) return findFallbackPage();
  const page = await findPage(createSearchPlan(text, categoryId));
  const hasNoMatch = cursor === null && page.providers.length === 0 && page.nextCursor === null;
  return hasNoMatch ? findFallbackPage() : page;
}
