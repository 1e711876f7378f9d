import { MAX_MESSAGE_LENGTH } from '@domain/message-content';

/** Returns the number of characters by which the trimmed `text` exceeds the limit, or 0. */
export function getExcessLength(text: string): number {
  return Math.max(text.trim().length - MAX_MESSAGE_LENGTH, 0);
}
