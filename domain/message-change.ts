import type { Message } from './message';
import type { DeletedContent } from './message-content';
import { MINUTE_MS, toDate } from './time';
import { UNREAD_EXEMPT_FIELD } from './unread';

export const EDIT_WINDOW_MS = 15 * MINUTE_MS;

/** The kinds whose `body` the sender may edit. */
export const EDITABLE_KINDS = ['text', 'image', 'video', 'document'];
/** The kinds that the sender may delete for everyone. The server writes the others. */
export const DELETABLE_KINDS = [...EDITABLE_KINDS, 'voice', 'location'];

/** Replaces all the content of a message that is deleted for everyone. */
export const TOMBSTONE: DeletedContent = { kind: 'deleted', body: '', [UNREAD_EXEMPT_FIELD]: true };

/** A prediction from the device clock. The rules decide with the server's. */
export function canEditMessage(message: Message, userId: string, nowMs: number): boolean {
  const { senderId, content, createdAt, queuedAt } = message;
  if (senderId !== userId || createdAt === null) return false;
  // queuedAt keeps the window open on a device whose clock is ahead.
  const sentAtMs = toDate(Math.max(createdAt, queuedAt ?? 0)).getTime();
  return EDITABLE_KINDS.includes(content.kind) && nowMs - sentAtMs < EDIT_WINDOW_MS;
}

export function canDeleteForEveryone(message: Message, userId: string): boolean {
  const { senderId, content, createdAt } = message;
  return senderId === userId && createdAt !== null && DELETABLE_KINDS.includes(content.kind);
}

export function canReplyTo({ content, createdAt }: Message): boolean {
  return createdAt !== null && content.kind !== TOMBSTONE.kind;
}
