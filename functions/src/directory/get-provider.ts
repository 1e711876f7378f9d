import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';

import { hasBlockBetween } from '../shared/blocks';
import type { Caller } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { getListing, omitInactivePromotions } from './listings';

export async function getProvider(
  { firestore, getNowMs }: BackendContext,
  { providerId }: ParsedCallableInput<'getProvider'>,
  caller: Caller,
): Promise<CallableOutput<'getProvider'>> {
  const [listing, isBlocked] = await Promise.all([
    getListing(firestore, providerId),
    hasBlockBetween(firestore, caller.userId, providerId),
  ]);
  if (listing === null || isBlocked) {
    throw new AppError('not-found', `providerId ${providerId} has no listing`);
  }
  return omitInactivePromotions(listing, getNowMs());
}
