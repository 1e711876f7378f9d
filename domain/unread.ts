import type { RawContent } from './message-content';

/**
 * A message of any kind that has this field set to true is left out of unread counts. It is stored
 * and not derived from the kind, so that Firestore and SQLite can filter on it.
 */
export const UNREAD_EXEMPT_FIELD = 'isUnreadExempt';

export function isCountedAsUnread(content: RawContent): boolean {
  return content[UNREAD_EXEMPT_FIELD] !== true;
}
