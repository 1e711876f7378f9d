import type { CallableOutput, ParsedCallableInput } from '@domain/callables';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { getReviewId, getReviewRef, parseReview } from './review-record';

export async function getOwnReview(
  { firestore }: BackendContext,
  { providerId }: ParsedCallableInput<'getOwnReview'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'getOwnReview'>> {
  const review = parseReview(await getReviewRef(firestore, getReviewId(providerId, userId)).get());
  return { content: review && { stars: review.stars, comment: review.comment } };
}
