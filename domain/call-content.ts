import { z } from 'zod';

/** The thread's entry for a finished call. Only the server writes it, with the caller as sender. */
export const callContentSchema = z.object({
  kind: z.literal('call'),
  body: z.string(),
  outcome: z.enum(['ended', 'missed', 'declined']),
  /** Null if audio never connected, or if both apps stopped without reporting the talk time. */
  durationSeconds: z.number().nullable(),
});
export type CallContent = z.infer<typeof callContentSchema>;
