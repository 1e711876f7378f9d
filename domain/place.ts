import { z } from 'zod';

import { coordinatesSchema } from './geo';

export const MAX_PLACE_QUERY_LENGTH = 120;

/** An area that published providers name as theirs, at the median of their positions. */
export const placeSchema = z.object({
  id: z.string(),
  label: z.string(),
  ...coordinatesSchema.shape,
  providerCount: z.number().int(),
});
export type Place = z.infer<typeof placeSchema>;
