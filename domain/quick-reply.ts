import { z } from 'zod';

export const MAX_QUICK_REPLY_LENGTH = 500;

/** `users/{userId}/quickReplies/{id}`: text that the user can insert in the composer. */
export const quickReplySchema = z.object({
  id: z.string(),
  text: z.string().trim().min(1).max(MAX_QUICK_REPLY_LENGTH),
});
export type QuickReply = z.infer<typeof quickReplySchema>;
