import { z } from 'zod';

import { attachmentContentSchema } from './attachment';
import { callContentSchema } from './call-content';
import { locationContentSchema } from './location-content';
import { collapseWhitespace, truncateText } from './text';
import { visitContentSchema } from './visit-content';

export const MAX_MESSAGE_LENGTH = 4000;
const MAX_SNIPPET_LENGTH = 120;

const textContentSchema = z.object({ kind: z.literal('text'), body: z.string() });
export type TextContent = z.infer<typeof textContentSchema>;

const deletedContentSchema = z.object({
  kind: z.literal('deleted'),
  body: z.literal(''),
  isUnreadExempt: z.literal(true),
});
export type DeletedContent = z.infer<typeof deletedContentSchema>;

/** The fields of a message that depend on its kind. Each kind has one schema in this union. */
const messageContentSchema = z.discriminatedUnion('kind', [
  textContentSchema,
  deletedContentSchema,
  attachmentContentSchema,
  callContentSchema,
  locationContentSchema,
  visitContentSchema,
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

/**
 * Content as it is stored and synced. It is parsed only for display, so a kind that a later
 * release adds is stored whole and appears after the upgrade.
 */
export const rawContentSchema = z.looseObject({
  kind: z.string(),
  body: z.string(),
  /** The quoted message. A reply holds no copy of it, so its deletion leaves nothing behind. */
  replyToId: z.string().optional(),
  /** The rules deny a lower value, so a delayed request cannot overwrite a later edit. */
  editCount: z.number().optional(),
});
export type RawContent = z.infer<typeof rawContentSchema>;

/** Returns null if this release cannot display `content`. */
export function parseMessageContent(content: RawContent): MessageContent | null {
  return messageContentSchema.safeParse(content).data ?? null;
}

/** A snippet is content with a one-line body. The reader's device translates its kind. */
export function createSnippet(content: RawContent): RawContent {
  return { ...content, body: truncateText(collapseWhitespace(content.body), MAX_SNIPPET_LENGTH) };
}
