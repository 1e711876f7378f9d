import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import type { ProviderListing } from '@domain/directory';
import { MAX_SAVED_PROVIDER_COUNT } from '@domain/saved-providers';

import { getListing, omitInactivePromotions } from '../directory/listings';
import { hasBlockBetween } from '../shared/blocks';
import type { Caller } from '../shared/callable';
import type { BackendContext } from '../shared/context';

export async function listSavedProviders(
  { firestore, getNowMs }: BackendContext,
  _input: ParsedCallableInput<'listSavedProviders'>,
  { userId }: Caller,
): Promise<CallableOutput<'listSavedProviders'>> {
  async function getVisibleListing(providerId: string): Promise<ProviderListing | null> {
    const [listing, isBlocked] = await Promise.all([
      getListing(firestore, providerId),
      hasBlockBetween(firestore, userId, providerId),
    ]);
    return listing === null || isBlocked ? null : omitInactivePromotions(listing, getNowMs());
  }

  const { docs } = await firestore
    .collection(`users/${userId}/savedProviders`)
    .orderBy('createdAt', 'desc')
    .limit(MAX_SAVED_PROVIDER_COUNT)
    .get();
  const providerIds = docs.map(({ id }) => id);
  const listings = await Promise.all(providerIds.map(getVisibleListing));
  return {
    providers: listings.filter((listing) => listing !== null),
    unavailableIds: providerIds.filter((_, index) => listings[index] === null),
  };
}
