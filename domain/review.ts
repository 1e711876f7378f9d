import { z } from 'zod';

import type { Language } from './language';
import { emptyObjectSchema, userIdSchema } from './schemas';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;
export const MAX_REVIEW_TEXT_LENGTH = 500;
export const REVIEW_PAGE_SIZE = 10;

/** The totals of a provider's reviews. */
export const ratingSchema = z.object({ reviewCount: z.number().int(), starSum: z.number().int() });
export type Rating = z.infer<typeof ratingSchema>;

export const EMPTY_RATING: Rating = { reviewCount: 0, starSum: 0 };

/** Rounds to one decimal. `rating` must have a review. */
export function computeAverageStars({ reviewCount, starSum }: Rating): number {
  return Math.round((starSum * 10) / reviewCount) / 10;
}

export function formatAverageStars(rating: Rating, language: Language): string {
  const text = computeAverageStars(rating).toFixed(1);
  return language === 'id' ? text.replace('.', ',') : text;
}

/** A comment or a reply. It is empty if there is none. */
export const reviewTextSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/\n\s*\n/g, '\n\n'))
  .max(MAX_REVIEW_TEXT_LENGTH);

export const reviewContentSchema = z.object({
  stars: z.literal(STAR_VALUES),
  comment: reviewTextSchema,
});
export type ReviewContent = z.infer<typeof reviewContentSchema>;
export type Stars = ReviewContent['stars'];

export const reviewIdSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** A review as users see it. It omits the author's user id, with which anyone could message them. */
export const reviewSchema = reviewContentSchema.extend({
  id: reviewIdSchema,
  authorName: z.string(),
  isOwn: z.boolean(),
  isEdited: z.boolean(),
  /** The time of the author's last change. */
  updatedAtMs: z.number(),
  reply: z.string(),
});
export type Review = z.infer<typeof reviewSchema>;

const reviewCursorSchema = reviewSchema.pick({ id: true, updatedAtMs: true });

const reviewPageSchema = z.object({
  rating: ratingSchema,
  /** Newest first. */
  reviews: z.array(reviewSchema),
  nextCursor: reviewCursorSchema.nullable(),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

const providerInputSchema = z.strictObject({ providerId: userIdSchema });

export const reviewCallables = {
  listReviews: {
    input: providerInputSchema.extend({ cursor: reviewCursorSchema.nullable().default(null) }),
    output: reviewPageSchema,
  },
  getOwnReview: {
    input: providerInputSchema,
    output: z.object({ content: reviewContentSchema.nullable() }),
  },
  saveReview: {
    input: providerInputSchema.extend({ content: reviewContentSchema }),
    output: emptyObjectSchema,
  },
  deleteReview: { input: providerInputSchema, output: emptyObjectSchema },
  replyToReview: {
    input: z.strictObject({ reviewId: reviewIdSchema, reply: reviewTextSchema }),
    output: emptyObjectSchema,
  },
};
