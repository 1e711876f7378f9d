import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import type { Firestore } from 'firebase-admin/firestore';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import {
  adjustRating,
  getRatingRef,
  getReviewId,
  getReviewRef,
  parseReview,
} from './review-record';

/** Deletes a review and subtracts it from the totals. Resolves to false if it does not exist. */
export function removeReview(firestore: Firestore, reviewId: string): Promise<boolean> {
  const reviewRef = getReviewRef(firestore, reviewId);
  return firestore.runTransaction(async (transaction) => {
    const review = parseReview(await transaction.get(reviewRef));
    if (review === null) return false;
    await adjustRating(firestore, transaction, review.providerId, {
      reviewCount: -1,
      starSum: -review.stars,
    });
    transaction.delete(reviewRef);
    return true;
  });
}

/** Deletes the caller's own review of a provider. */
export async function deleteReview(
  { firestore }: BackendContext,
  { providerId }: ParsedCallableInput<'deleteReview'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'deleteReview'>> {
  await removeReview(firestore, getReviewId(providerId, userId));
  return {};
}

/** Deletes the reviews that `userId` wrote, and the reviews and totals of their business. */
export async function removeUserReviews(
  { firestore }: BackendContext,
  userId: string,
): Promise<void> {
  for (const field of ['authorId', 'providerId']) {
    const reviews = firestore.collection('reviews').where(field, '==', userId);
    for (const { id } of (await reviews.select().get()).docs) await removeReview(firestore, id);
  }
  await getRatingRef(firestore, userId).delete();
}
