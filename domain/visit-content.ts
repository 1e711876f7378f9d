import { z } from 'zod';

/** Each status is named after the change that led to it. */
export const visitStatusSchema = z.enum([
  'requested',
  'rescheduled',
  'confirmed',
  'declined',
  'cancelled',
]);
export type VisitStatus = z.infer<typeof visitStatusSchema>;

/**
 * The thread's entry for one version of a visit. Only the server writes it, with the member who
 * made the change as sender. `body` is the job; the address stays in the visit.
 */
export const visitContentSchema = z.object({
  kind: z.literal('visit'),
  body: z.string(),
  visitId: z.string(),
  version: z.number().int(),
  status: visitStatusSchema,
});
export type VisitContent = z.infer<typeof visitContentSchema>;
