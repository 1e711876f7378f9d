import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { providerSummarySchema, type SearchCursor } from '@domain/directory';
import { omit } from 'es-toolkit';
import { z } from 'zod';

import { listBlockPeerIds } from '../shared/blocks';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { createFirestoreIndex, filterBySearchKeys } from './firestore-index';
import { omitInactivePromotions } from './listings';
import { findNearest } from './nearest-search';
import { createFallbackPlan, createSearchPlan, type SearchPlan } from './search-plan';

type SearchPage = CallableOutput<'searchProviders'>;

const indexedSummarySchema = providerSummarySchema.extend({ searchKeys: z.array(z.string()) });

export async function searchProviders(
  { firestore, getNowMs }: BackendContext,
  { center, radiusKm, categoryId, text = '', cursor }: ParsedCallableInput<'searchProviders'>,
  { userId }: AuthenticatedUser,
): Promise<SearchPage> {
  const blockPeerIds = await listBlockPeerIds(firestore, userId);

  async function findPage(
    { queryKeys, isMatch }: SearchPlan,
    startCursor: SearchCursor | null,
  ): Promise<SearchPage> {
    const listings = filterBySearchKeys(firestore.collection('providerListings'), queryKeys);
    const index = createFirestoreIndex(listings, indexedSummarySchema);
    const { entries, nextCursor, isTruncated } = await findNearest(index, {
      center,
      radiusKm,
      cursor: startCursor,
      isMatch: (listing) => !blockPeerIds.has(listing.id) && isMatch(listing),
    });
    const providers = entries.map((listing) =>
      omitInactivePromotions(omit(listing, ['searchKeys']), getNowMs()),
    );
    return { providers, nextCursor, isTruncated };
  }

  if (cursor?.isFallback) {
    const plan = createFallbackPlan(text, categoryId);
    if (plan) return setCursorFlag(await findPage(plan, cursor), 'isFallback');
  }

  const page = await findPage(createSearchPlan(text, categoryId), cursor);
  const hasNoMatch = page.providers.length === 0 && (cursor === null || cursor.hasNoMatch);
  if (!hasNoMatch) return page;

  const fallbackPlan = createFallbackPlan(text, categoryId);
  if (!fallbackPlan) return page;
  if (page.nextCursor) return setCursorFlag(page, 'hasNoMatch');
  return setCursorFlag(await findPage(fallbackPlan, null), 'isFallback');
}

function setCursorFlag(page: SearchPage, flag: 'hasNoMatch' | 'isFallback'): SearchPage {
  return { ...page, nextCursor: page.nextCursor && { ...page.nextCursor, [flag]: true } };
}
