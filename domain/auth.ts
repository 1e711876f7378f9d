import { z } from 'zod';

import { languageSchema } from './language';
import { userIdSchema } from './schemas';
import { normalizeTypedText } from './text';
import { MINUTE_MS, SECOND_MS } from './time';
import { accountSchema } from './user';

export const CODE_LENGTH = 6;
export const CODE_TTL_MS = 10 * MINUTE_MS;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_CODE_REQUESTS_PER_HOUR = 5;
export const MAX_CODE_ATTEMPTS = 5;

/** Returns the code, or its first digits, from typed input or from a pasted SMS. */
export function extractVerificationCode(input: string): string {
  const text = normalizeTypedText(input);
  const wholeCode = text.match(/\d+/g)?.find((digits) => digits.length === CODE_LENGTH);
  return wholeCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

const phoneSchema = z.string().max(64);

export const authCallables = {
  requestCode: {
    input: z.strictObject({ phone: phoneSchema, language: languageSchema.default('en') }),
    output: z.object({ resendAfterSeconds: z.number() }),
  },
  verifyCode: {
    input: z.strictObject({
      phone: phoneSchema,
      code: z.string().length(CODE_LENGTH).regex(/^\d+$/),
      /** A random id that a retry repeats. A used code is accepted only with the id that used it. */
      attemptId: z.uuid().optional(),
    }),
    output: z.object({ customToken: z.string(), userId: userIdSchema, account: accountSchema }),
  },
};
