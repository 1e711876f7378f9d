import { z } from 'zod';

import { abuseReasonSchema } from './abuse-reason';
import { languageSchema } from './language';
import { emptyObjectSchema, userIdSchema } from './schemas';
import { collapseWhitespace, normalizeTypedText } from './text';

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .max(MAX_DISPLAY_NAME_LENGTH)
  .refine((name) => normalizeTypedText(name).trim() !== '', 'displayName has no visible character');

/** The fields of `users/{userId}` that the owner's app uses. */
export const accountSchema = z.object({
  /** Null after deletion. */
  phone: z.string().nullable(),
  /** Null before profile setup and after deletion. */
  displayName: z.string().nullable(),
  photoPath: z.string().nullable(),
  language: languageSchema,
  notificationsEnabled: z.boolean(),
  status: z.enum(['active', 'suspended', 'deleted']),
  /** Present only while the account is suspended. */
  suspensionReason: abuseReasonSchema.optional(),
});
export type Account = z.infer<typeof accountSchema>;

export type AccountChanges = Partial<
  Pick<Account, 'displayName' | 'photoPath' | 'language' | 'notificationsEnabled'>
>;

/** All that one user can learn about another. */
export const publicProfileSchema = z.object({
  userId: userIdSchema,
  displayName: z.string(),
  photoPath: z.string().nullable(),
  isDeleted: z.boolean(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export function toPublicProfile(userId: string, account: Account): PublicProfile {
  return {
    userId,
    displayName: account.displayName ?? '',
    photoPath: account.photoPath,
    isDeleted: account.status === 'deleted',
  };
}

export const accountCallables = {
  deleteAccount: { input: emptyObjectSchema, output: emptyObjectSchema },
};
