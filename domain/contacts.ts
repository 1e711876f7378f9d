import { z } from 'zod';

import { publicProfileSchema } from './user';

export const MAX_HASHES_PER_REQUEST = 600;

/** The lower-case hexadecimal SHA-256 digest of an E.164 number. */
const phoneHashSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const contactsCallables = {
  matchContacts: {
    input: z.strictObject({
      phoneHashes: z.array(phoneHashSchema).min(1).max(MAX_HASHES_PER_REQUEST),
    }),
    output: z.object({
      matches: z.array(z.object({ phoneHash: phoneHashSchema, profile: publicProfileSchema })),
    }),
  },
};
