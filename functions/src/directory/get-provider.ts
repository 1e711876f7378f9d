import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { getVisibleListing, omitInactivePromotions } from './listings';

export async function getProvider(
  { firestore, getNowMs }: BackendContext,
  { providerId }: ParsedCallableInput<'getProvider'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'getProvider'>> {
  const listing = await getVisibleListing(firestore, providerId, userId);
  if (listing === null) {
    throw new AppError('not-found', `providerId ${providerId} has no listing`);
  }
  return omitInactivePromotions(listing, getNowMs());
}
