import { z } from 'zod';

import { conversationIdSchema } from './conversation';
import { coordinatesSchema } from './geo';
import { singleLineSchema, timestampSchema, userIdSchema } from './schemas';
import { normalizeTypedText } from './text';
import { DAY_MS } from './time';
import { visitStatusSchema } from './visit-content';

export const VISIT_LIMITS = {
  maxJobLength: 120,
  maxAddressLength: 200,
  maxPriceLength: 30,
  maxDurationMs: DAY_MS,
  maxLeadTimeMs: 366 * DAY_MS,
} as const;

const requiredLineSchema = singleLineSchema.refine(
  (text) => normalizeTypedText(text).trim() !== '',
  'The text has no visible character',
);

/** Free text, such as "RM 80 with parts". It is empty if the provider has given no price. */
export const priceTextSchema = singleLineSchema.max(VISIT_LIMITS.maxPriceLength);

const timeWindowSchema = z
  .object({ startMs: z.number().int(), endMs: z.number().int() })
  .refine(
    ({ startMs, endMs }) => endMs > startMs && endMs - startMs <= VISIT_LIMITS.maxDurationMs,
    {
      message: `endMs must be after startMs, by at most ${VISIT_LIMITS.maxDurationMs} ms`,
    },
  );
export type TimeWindow = z.infer<typeof timeWindowSchema>;

/** The fields of a visit that its requester enters. */
export const visitDetailsSchema = z.object({
  job: requiredLineSchema.max(VISIT_LIMITS.maxJobLength),
  timeWindow: timeWindowSchema,
  address: requiredLineSchema.max(VISIT_LIMITS.maxAddressLength),
  point: coordinatesSchema.nullable(),
  priceText: priceTextSchema,
});
export type VisitDetails = z.infer<typeof visitDetailsSchema>;

export const visitSchema = visitDetailsSchema.extend({
  id: z.string(),
  conversationId: conversationIdSchema,
  memberIds: z.tuple([userIdSchema, userIdSchema]),
  providerId: userIdSchema,
  customerId: userIdSchema,
  /** Null after either member has deleted their account. */
  address: z.string().nullable(),
  status: visitStatusSchema,
  /** The member who made the last change. */
  changedBy: userIdSchema,
  /** Starts at 1 and rises with each change. */
  version: z.number().int(),
});
export type Visit = z.infer<typeof visitSchema>;

/** `visits/{id}`. */
export const visitDocumentSchema = visitSchema.extend({ updatedAt: timestampSchema });
export type VisitDocument = z.infer<typeof visitDocumentSchema>;

/** Only the provider sends `priceText`. Without it, the price stays as it is. */
export const visitChangeSchema = z.discriminatedUnion('action', [
  z.strictObject({ action: z.literal('confirm'), priceText: priceTextSchema.nullish() }),
  z.strictObject({
    action: z.literal('reschedule'),
    timeWindow: timeWindowSchema,
    priceText: priceTextSchema.nullish(),
  }),
  z.strictObject({ action: z.enum(['decline', 'cancel']) }),
]);
export type VisitChange = z.infer<typeof visitChangeSchema>;
export type VisitAction = VisitChange['action'];

export const visitCallables = {
  requestVisit: {
    input: z.strictObject({
      /** The client chooses it, so that a repeated request creates one visit. */
      visitId: z.uuid(),
      conversationId: conversationIdSchema,
      details: visitDetailsSchema,
    }),
    output: visitSchema,
  },
  changeVisit: {
    input: z.strictObject({
      visitId: z.uuid(),
      /** The version that the user saw. */
      expectedVersion: z.number().int(),
      change: visitChangeSchema,
    }),
    output: visitSchema,
  },
};
