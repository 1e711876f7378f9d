import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { getReviewRef, parseReview } from './review-record';

/** Sets the provider's one reply to a review. An empty `reply` removes it. */
export async function replyToReview(
  { firestore }: BackendContext,
  { reviewId, reply }: ParsedCallableInput<'replyToReview'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'replyToReview'>> {
  const reviewRef = getReviewRef(firestore, reviewId);
  await firestore.runTransaction(async (transaction) => {
    if (parseReview(await transaction.get(reviewRef))?.providerId !== userId) {
      throw new AppError('not-found', `The caller's business has no review with id ${reviewId}`);
    }
    transaction.update(reviewRef, { reply });
  });
  return {};
}
