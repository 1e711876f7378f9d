import { z } from 'zod';

import { collapseWhitespace } from './text';
import { toEpochMicros } from './time';

/** Excludes "_", which separates user ids in a conversation id, and "/", which separates paths. */
export const userIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** Parses a Timestamp of the client SDK or the Admin SDK into epoch microseconds. */
export const timestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(toEpochMicros);

export const singleLineSchema = z.string().overwrite(collapseWhitespace);

export const emptyObjectSchema = z.strictObject({});
