import { z } from 'zod';

import { coordinatesSchema } from './geo';
import { collapseWhitespace } from './text';

export const MAX_LOCATION_NOTE_LENGTH = 200;

export const locationNoteSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .max(MAX_LOCATION_NOTE_LENGTH);

/** A point on the map. `body` is the sender's note, such as a unit number, and may be empty. */
export const locationContentSchema = z.object({
  kind: z.literal('location'),
  body: z.string(),
  location: coordinatesSchema,
});
export type LocationContent = z.infer<typeof locationContentSchema>;
