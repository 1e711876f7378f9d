import { z } from 'zod';

import { conversationIdSchema } from './conversation';
import { emptyObjectSchema, userIdSchema } from './schemas';

/** `users/{userId}/blockedUsers/{id}`, where `id` is the user id of the blocked user. */
export const blockedUserSchema = z.object({
  id: userIdSchema,
  /** The name of the person or the business at the time of blocking. */
  displayName: z.string(),
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const REPORT_REASONS = ['spam', 'scam', 'harassment', 'inappropriate', 'other'] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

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
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const safetyCallables = {
  reportAbuse: {
    input: z.strictObject({ target: reportTargetSchema, reason: reportReasonSchema }),
    output: emptyObjectSchema,
  },
};
