import { z } from 'zod';

import { toDisplayFileName } from './file-name';
import { objectPathSchema } from './media';

/** The display fields of an upload. The rules compare its path, type and size with the record. */
const attachmentSchema = z.object({
  objectPath: objectPathSchema,
  fileName: z.string().overwrite(toDisplayFileName),
  mime: z.string(),
  sizeBytes: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSec: z.number().nullable(),
  /** Only a voice message has one. */
  waveform: z.string().optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** `body` is the caption, and may be empty. */
const captionedAttachmentSchema = z.object({ body: z.string(), attachment: attachmentSchema });

/** The content of a message with a file. Each key of MEDIA_KINDS has one schema in this union. */
export const attachmentContentSchema = z.discriminatedUnion('kind', [
  captionedAttachmentSchema.extend({ kind: z.literal('image') }),
  captionedAttachmentSchema.extend({ kind: z.literal('video') }),
  captionedAttachmentSchema.extend({ kind: z.literal('document') }),
  captionedAttachmentSchema.extend({ kind: z.literal('voice') }),
]);
export type AttachmentContent = z.infer<typeof attachmentContentSchema>;
