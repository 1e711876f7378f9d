import { z } from 'zod';

import { abuseReasonSchema } from './abuse-reason';
import { conversationIdSchema } from './conversation';
import { reviewIdSchema } from './review';
import { emptyObjectSchema, userIdSchema } from './schemas';

/** `users/{userId}/blockedUsers/{id}`, where `id` is the user id of the blocked user. */
export const blockedUserSchema = z.object({
  id: userIdSchema,
  /** The person's or the business's name at the time of blocking. Empty after their deletion. */
  displayName: z.string(),
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;

/** A report of a user carries this many of that user's newest messages in the conversation. */
export const REPORTED_MESSAGE_COUNT = 5;

/** `userId` is the reported account. A provider's id is the user id of its owner. */
export const reportTargetSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('user'),
    userId: userIdSchema,
    conversationId: conversationIdSchema,
  }),
  z.strictObject({ kind: z.literal('provider'), userId: userIdSchema }),
  z.strictObject({ kind: z.literal('review'), reviewId: reviewIdSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const safetyCallables = {
  reportAbuse: {
    input: z.strictObject({ target: reportTargetSchema, reason: abuseReasonSchema }),
    output: emptyObjectSchema,
  },
};
