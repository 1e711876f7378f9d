import { EMPTY_RATING, type Rating, ratingSchema, reviewSchema } from '@domain/review';
import { userIdSchema } from '@domain/schemas';
import { isEqual } from 'es-toolkit';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

import { computeSha256 } from '../shared/hash';

/** `reviews/{id}`. */
export const reviewRecordSchema = reviewSchema
  .omit({ id: true, authorName: true, isOwn: true })
  .extend({ providerId: userIdSchema, authorId: userIdSchema });
export type ReviewRecord = z.infer<typeof reviewRecordSchema>;

/** One id for each pair allows one review. It is a hash, so that it does not expose `authorId`. */
export function getReviewId(providerId: string, authorId: string): string {
  return computeSha256(`${providerId}_${authorId}`);
}

export function getReviewRef(firestore: Firestore, reviewId: string): DocumentReference {
  return firestore.doc(`reviews/${reviewId}`);
}

export function parseReview(snapshot: DocumentSnapshot): ReviewRecord | null {
  return snapshot.exists ? reviewRecordSchema.parse(snapshot.data()) : null;
}

/** The totals are stored apart from the profile, so that deleting the profile keeps them. */
export function getRatingRef(firestore: Firestore, providerId: string): DocumentReference {
  return firestore.doc(`providerRatings/${providerId}`);
}

export function parseRating(snapshot: DocumentSnapshot): Rating {
  return snapshot.exists ? ratingSchema.parse(snapshot.data()) : EMPTY_RATING;
}

/**
 * Adds `difference` to a provider's totals and copies them to the listing, if there is one.
 * It reads, so `transaction` must not have written yet.
 */
export async function adjustRating(
  firestore: Firestore,
  transaction: Transaction,
  providerId: string,
  difference: Rating,
): Promise<void> {
  if (isEqual(difference, EMPTY_RATING)) return;
  const ratingRef = getRatingRef(firestore, providerId);
  const { reviewCount, starSum } = parseRating(await transaction.get(ratingRef));
  const listing = await transaction.get(firestore.doc(`providerListings/${providerId}`));
  const rating: Rating = {
    reviewCount: reviewCount + difference.reviewCount,
    starSum: starSum + difference.starSum,
  };
  transaction.set(ratingRef, rating);
  if (listing.exists) transaction.update(listing.ref, { rating });
}
