import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { MAX_SAVED_PROVIDER_COUNT } from '@domain/saved-providers';

import { getVisibleListing, omitInactivePromotions } from '../directory/listings';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';

export async function listSavedProviders(
  { firestore, getNowMs }: BackendContext,
  _input: ParsedCallableInput<'listSavedProviders'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'listSavedProviders'>> {
  const { docs } = await firestore
    .collection(`users/${userId}/savedProviders`)
    .orderBy('createdAt', 'desc')
    .limit(MAX_SAVED_PROVIDER_COUNT)
    .get();
  const providerIds = docs.map(({ id }) => id);
  const listings = await Promise.all(
    providerIds.map((providerId) => getVisibleListing(firestore, providerId, userId)),
  );
  return {
    providers: listings
      .filter((listing) => listing !== null)
      .map((listing) => omitInactivePromotions(listing, getNowMs())),
    unavailableIds: providerIds.filter((_, index) => listings[index] === null),
  };
}
