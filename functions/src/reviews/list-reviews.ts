import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { type Review, REVIEW_PAGE_SIZE } from '@domain/review';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getVisibleListing } from '../directory/listings';
import { getAccount } from '../shared/accounts';
import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { parseDocuments } from '../shared/documents';
import { getRatingRef, parseRating, reviewRecordSchema } from './review-record';

const storedReviewSchema = reviewRecordSchema.extend({ id: z.string() });

/** Lists reviews for the provider, and for any user who can see the provider's listing. */
export async function listReviews(
  { firestore }: BackendContext,
  { providerId, cursor }: ParsedCallableInput<'listReviews'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'listReviews'>> {
  if (userId !== providerId && !(await getVisibleListing(firestore, providerId, userId))) {
    throw new AppError('not-found', `providerId ${providerId} has no listing`);
  }

  const orderedReviews = firestore
    .collection('reviews')
    .where('providerId', '==', providerId)
    .orderBy('updatedAtMs', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const remainingReviews = cursor
    ? orderedReviews.startAfter(cursor.updatedAtMs, cursor.id)
    : orderedReviews;
  const [{ docs }, rating] = await Promise.all([
    // The extra document shows whether there is a next page.
    remainingReviews.limit(REVIEW_PAGE_SIZE + 1).get(),
    getRatingRef(firestore, providerId).get(),
  ]);
  const records = parseDocuments(docs.slice(0, REVIEW_PAGE_SIZE), storedReviewSchema);
  const reviews = await Promise.all(records.map((record) => toReview(firestore, record, userId)));
  const lastReview = docs.length > REVIEW_PAGE_SIZE ? reviews.at(-1) : undefined;
  return {
    rating: parseRating(rating),
    reviews,
    nextCursor: lastReview ? { id: lastReview.id, updatedAtMs: lastReview.updatedAtMs } : null,
  };
}

async function toReview(
  firestore: Firestore,
  {
    id,
    authorId,
    stars,
    comment,
    reply,
    isEdited,
    updatedAtMs,
  }: z.infer<typeof storedReviewSchema>,
  userId: string,
): Promise<Review> {
  const authorName = (await getAccount(firestore, authorId))?.displayName ?? '';
  const isOwn = authorId === userId;
  return { id, authorName, isOwn, stars, comment, reply, isEdited, updatedAtMs };
}
