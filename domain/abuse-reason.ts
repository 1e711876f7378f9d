import { z } from 'zod';

/** The reasons for which a user reports an account, and for which an operator suspends one. */
export const ABUSE_REASONS = ['spam', 'scam', 'harassment', 'inappropriate', 'other'] as const;
export const abuseReasonSchema = z.enum(ABUSE_REASONS);
export type AbuseReason = z.infer<typeof abuseReasonSchema>;
